import { reportProgress, type TaskOptions } from "@/utils/TaskOptions";

import type { Backup } from "./Backup";
import { listChangedRecords } from "./mergeRecords";
import { planRestore } from "./planRestore";
import { readUserData, type UserDataStores } from "./readUserData";

/** A write failed after the last point at which the restore could be aborted. */
export class IncompleteRestoreError extends Error {}

/**
 * Merges `backup` into the present data of `stores`, in three writes that each succeed or fail whole. After a failure,
 * another call writes the remainder. An abort of `taskOptions.signal` rejects before the first write or has no effect.
 */
export async function restoreBackup(
  stores: UserDataStores,
  backup: Backup,
  taskOptions: TaskOptions = {},
): Promise<void> {
  await reportProgress(taskOptions, 0);
  const { savedLocations, currentLocation, log, settings, blockers } = planRestore(await readUserData(stores), backup);
  if (blockers.length > 0) throw new RangeError(`blockers must be empty, received ${JSON.stringify(blockers)}`);

  // The trips are first because only their step is long enough to cancel. The settings are last because they refer to
  // locations.
  await stores.tripStore.writeTrips(listChangedRecords(log), taskOptions);
  try {
    await stores.locationStore.writeLocations([savedLocations, currentLocation].flatMap(listChangedRecords));
    await stores.settingsStore.restoreSettings(settings.changes);
  } catch (cause) {
    throw new IncompleteRestoreError(`The trips are stored, but the locations or settings are not: ${cause}`, {
      cause,
    });
  }
}
