import { useState } from "react";

import { useResumeEffect } from "./useResumeEffect";
import { useServices } from "./useServices";
import { useSnackbar } from "./useSnackbar";

type ExactAlarmPermission = { isMissing: boolean; openSettings(): void };

/** Reads the permission again on each resume, because the user changes it on a system page. */
export function useExactAlarmPermission(): ExactAlarmPermission {
  const { exactAlarms } = useServices();
  const { showFailure } = useSnackbar();
  const isPermissionMissing = (): boolean => exactAlarms !== null && !exactAlarms.hasPermission();
  const [isMissing, setIsMissing] = useState(isPermissionMissing);
  useResumeEffect(() => setIsMissing(isPermissionMissing()));

  function openSettings(): void {
    exactAlarms?.openPermissionSettings().catch((error: unknown) => {
      showFailure("Couldn’t open your phone’s settings. Look there for “Alarms & reminders”.", error);
    });
  }

  return { isMissing, openSettings };
}
