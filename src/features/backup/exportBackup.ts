import { formatTime } from "@/utils/formatTime";
import { getStepOptions, reportProgress, type TaskOptions } from "@/utils/TaskOptions";
import { getLocalDate } from "@/utils/timeZone";

import { buildBackupText } from "./buildBackupText";
import { readUserData, type UserDataStores } from "./readUserData";

/** Includes the time, so that a new device's backup does not replace the old device's file of the same date. */
export function buildBackupFileName(nowMs: number, timeZone: string): string {
  const timeText = formatTime(nowMs, { timeZone, clockFormat: "24" }).replace(":", "");
  return `moonwake-backup-${getLocalDate(nowMs, timeZone)}-${timeText}.json`;
}

/** Returns the text of a backup of this device, whose own `lastBackupTimeMs` is `nowMs`. It changes no store. */
export async function exportBackup(
  stores: UserDataStores,
  nowMs: number,
  taskOptions: TaskOptions = {},
): Promise<string> {
  await reportProgress(taskOptions, 0);
  const userData = await readUserData(stores, getStepOptions(taskOptions, 0, 2));
  const { settings, changeTimesMs } = userData.chosenSettings;
  const chosenSettings = {
    settings: { ...settings, lastBackupTimeMs: nowMs },
    changeTimesMs: { ...changeTimesMs, lastBackupTimeMs: nowMs },
  };
  return buildBackupText({ ...userData, chosenSettings, createdAtMs: nowMs }, getStepOptions(taskOptions, 1, 2));
}
