import { getStepOptions } from "@/features/waypoints/importProgress";
import { reportProgress, type TaskOptions } from "@/utils/TaskOptions";

import { buildBackupText } from "./buildBackupText";
import { readUserData, type UserDataStores } from "./readUserData";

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
