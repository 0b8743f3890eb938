import type { ExactAlarms } from "@/services/ExactAlarms";

export type FakeExactAlarms = ExactAlarms & { isGranted: boolean; openSettingsCount: number };

export function createFakeExactAlarms(isGranted = true): FakeExactAlarms {
  const exactAlarms: FakeExactAlarms = {
    isGranted,
    openSettingsCount: 0,
    hasPermission: () => exactAlarms.isGranted,
    async openPermissionSettings() {
      exactAlarms.openSettingsCount += 1;
    },
  };
  return exactAlarms;
}
