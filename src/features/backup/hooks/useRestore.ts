import { useEffect, useEffectEvent, useState } from "react";

import type { Backup } from "@/features/backup/Backup";
import { IncompleteRestoreError, restoreBackup } from "@/features/backup/restoreBackup";
import { useCancellableTask } from "@/hooks/useCancellableTask";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import type { TaskOptions } from "@/utils/TaskOptions";

import { useUserDataStores } from "./useUserDataStores";

/** A backup holds no permissions, so restored reminders can lack the one for notifications. */
export type RestoreResult = { isNotificationPermissionMissing: boolean };

type Restore = {
  /** From 0 to 1 while the restore runs, and otherwise null. */
  progress: number | null;
  isRunning: boolean;
  hasFailed: boolean;
  startRestore(): void;
  cancelRestore(): void;
};

export function useRestore(backup: Backup, onRestored: (result: RestoreResult) => void): Restore {
  const stores = useUserDataStores();
  const { notifications, reportError } = useServices();
  const { showMessage } = useSnackbar();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [hasFailed, setHasFailed] = useState(false);
  const [result, setResult] = useState<RestoreResult | null>(null);

  // An effect does not run after the unmount, so a restore that completes later does not navigate.
  const handleRestored = useEffectEvent(onRestored);
  useEffect(() => {
    if (result !== null) handleRestored(result);
  }, [result]);

  async function reportSuccess(isAborted: boolean): Promise<void> {
    showMessage(isAborted ? "It was too late to cancel, so the backup was restored." : "Backup restored");
    const { remindersEnabled } = stores.settingsStore.getState();
    const permission = await notifications.getPermission().catch(reportError);
    setResult({ isNotificationPermissionMissing: remindersEnabled && permission !== "granted" });
  }

  // `runTask` discards the outcome of a cancelled task, but a restore continues once it has started to write.
  async function restoreAndReport(taskOptions: TaskOptions): Promise<void> {
    try {
      await restoreBackup(stores, backup, taskOptions);
    } catch (error) {
      if (taskOptions.signal?.aborted && !(error instanceof IncompleteRestoreError)) throw error;
      reportError(error);
      setHasFailed(true);
      return;
    }
    await reportSuccess(taskOptions.signal?.aborted ?? false);
  }

  const { isRunning, runAction: startRestore } = useExclusiveAction(async () => {
    setHasFailed(false);
    await runTask(restoreAndReport);
  });

  return { progress, isRunning, hasFailed, startRestore, cancelRestore: cancelTask };
}
