import { createContext, type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from "react";

import { useRequiredContext } from "@/components/useRequiredContext";
import type { Location } from "@/features/locations/Location";
import { createReminderScheduler, type ReminderScheduler } from "@/features/reminders/createReminderScheduler";
import { useServices } from "@/services/ServicesContext";

import { useLocation } from "./LocationsProvider";
import { useSetting } from "./SettingsProvider";
import { useSnackbar } from "./SnackbarProvider";
import { useHasLoadFailed } from "./useHasLoadFailed";
import { useResumeEffect } from "./useResumeEffect";

const RemindersContext = createContext<ReminderScheduler | null>(null);

/** Synchronizes the reminders on mount, on resume, and when their location or a setting that they use changes. */
export function RemindersProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { showFailure } = useSnackbar();
  const [scheduler] = useState(() =>
    createReminderScheduler(services, (error) =>
      showFailure("Couldn’t update your reminders. Reopen Moonwake to try again.", error),
    ),
  );
  const isEnabled = useSetting("remindersEnabled");
  const options = useSetting("reminderOptions");
  const clockFormat = useSetting("clock");
  const location = useReminderLocation();
  const hasLoadFailed = useHasLoadFailed();

  const synchronizeReminders = useCallback(() => {
    // The location is unknown after a failed load, and the pending reminders are still valid.
    if (hasLoadFailed) return;
    void scheduler.synchronizeReminders(isEnabled && location !== null ? { location, options, clockFormat } : null);
  }, [scheduler, hasLoadFailed, isEnabled, location, options, clockFormat]);
  useEffect(synchronizeReminders, [synchronizeReminders]);
  useResumeEffect(synchronizeReminders);

  return <RemindersContext value={scheduler}>{children}</RemindersContext>;
}

export function useReminderScheduler(): ReminderScheduler {
  return useRequiredContext(RemindersContext, "RemindersProvider");
}

/** Returns null if the chosen location does not exist. It never falls back to another location. */
export function useReminderLocation(): Location | null {
  return useLocation(useSetting("reminderLocationId"));
}
