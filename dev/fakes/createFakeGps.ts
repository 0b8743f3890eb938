import type { Gps, GpsFix } from "@/services/Gps";

export const GPS_BEHAVIORS = ["fix", "permissionDenied", "servicesOff", "timeout", "poorFix"] as const;

export type FakeGps = Gps & {
  behavior: (typeof GPS_BEHAVIORS)[number];
  fix: GpsFix;
  permissionRequestCount: number;
  /** The callbacks of the active `watchPosition` subscriptions. */
  listeners: Set<(fix: GpsFix) => void>;
  emitFix(fix: GpsFix): void;
};

const POOR_FIX_ACCURACY_M = 2400;

export function createFakeGps(): FakeGps {
  const gps: FakeGps = {
    behavior: "fix",
    fix: { lat: 45.5012, lon: -122.6034, accuracyM: 8 },
    permissionRequestCount: 0,
    listeners: new Set(),
    emitFix: (fix) => gps.listeners.forEach((listener) => listener(fix)),
    hasPermission: async () => gps.behavior !== "permissionDenied",
    requestPermission() {
      gps.permissionRequestCount += 1;
      return gps.hasPermission();
    },
    hasServicesEnabled: async () => gps.behavior !== "servicesOff",
    async watchPosition(onFix) {
      gps.listeners.add(onFix);
      if (gps.behavior === "fix") onFix(gps.fix);
      if (gps.behavior === "poorFix") onFix({ ...gps.fix, accuracyM: POOR_FIX_ACCURACY_M });
      return () => gps.listeners.delete(onFix);
    },
  };
  return gps;
}
