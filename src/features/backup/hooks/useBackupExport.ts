import { MAX_BACKUP_SIZE_MB } from "@/features/backup/Backup";
import { BackupSizeError } from "@/features/backup/buildBackupText";
import { buildBackupFileName, exportBackup } from "@/features/backup/exportBackup";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { useCancellableTask } from "@/hooks/useCancellableTask";
import { useDeviceTimeZone } from "@/hooks/useClock";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";

import { useUserDataStores } from "./useUserDataStores";

const TOO_LARGE_MESSAGE = `Your log is over a backup’s ${MAX_BACKUP_SIZE_MB} MB limit. Export it as CSV from the Log tab.`;
const FAILURE_MESSAGE = "Couldn’t make a backup. Check your phone’s storage and try again.";

type BackupExport = {
  /** From 0 to 1 while the file is being built, and otherwise null. */
  progress: number | null;
  isRunning: boolean;
  shareBackup(): void;
  cancelExport(): void;
};

/** Builds a backup file, opens the share sheet with it and stores the time. */
export function useBackupExport(): BackupExport {
  const { files, clock } = useServices();
  const stores = useUserDataStores();
  const timeZone = useDeviceTimeZone();
  const previousBackupTimeMs = useSetting("lastBackupTimeMs");
  const updateSettings = useUpdateSettings();
  const { showMessage, showFailure } = useSnackbar();
  const { progress, runTask, cancelTask } = useCancellableTask();

  const { isRunning, runAction: shareBackup } = useExclusiveAction(async () => {
    const nowMs = clock.getNowMs();
    try {
      const text = await runTask((taskOptions) => exportBackup(stores, nowMs, taskOptions));
      if (text === null) return;
      await files.shareTextFile({ fileName: buildBackupFileName(nowMs, timeZone), mimeType: "application/json", text });
    } catch (error) {
      showFailure(error instanceof BackupSizeError ? TOO_LARGE_MESSAGE : FAILURE_MESSAGE, error);
      return;
    }
    updateSettings({ lastBackupTimeMs: nowMs });
    // The share sheet resolves in the same way if the user dismisses it, so only the user knows the outcome.
    showMessage("Marked as backed up", {
      label: "Undo",
      onPress: () => updateSettings({ lastBackupTimeMs: previousBackupTimeMs }),
    });
  });

  return { progress, isRunning, shareBackup, cancelExport: cancelTask };
}
