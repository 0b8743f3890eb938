import { MAX_BACKUP_BYTE_COUNT } from "@/features/backup/Backup";
import { type BackupErrorCode, parseBackupFile } from "@/features/backup/parseBackupFile";
import { planRestore, type RestorePlan } from "@/features/backup/planRestore";
import { readUserData } from "@/features/backup/readUserData";
import { type FileReader, useFileReader } from "@/hooks/useFileReader";
import { getStepOptions } from "@/utils/TaskOptions";

import { useUserDataStores } from "./useUserDataStores";

type Failure = { errorCode: BackupErrorCode | "storageReadFailed" };

/** Opens the file picker, reads the chosen backup and passes its plan to `onPlanReady`. It changes no user data. */
export function useBackupFile(onPlanReady: (plan: RestorePlan) => void): FileReader<Failure> {
  const stores = useUserDataStores();
  return useFileReader<{ plan: RestorePlan }, Failure>({
    maxByteCount: MAX_BACKUP_BYTE_COUNT,
    async parseFile(file, taskOptions) {
      const result = await parseBackupFile(file, getStepOptions(taskOptions, 0, 2));
      if (!result.ok) return result;
      try {
        const localData = await readUserData(stores, getStepOptions(taskOptions, 1, 2));
        return { ok: true, plan: planRestore(localData, result.backup) };
      } catch (cause) {
        return { ok: false, errorCode: "storageReadFailed", cause };
      }
    },
    onRead: ({ plan }) => onPlanReady(plan),
  });
}
