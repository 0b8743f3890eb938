import { createContext } from "react";

import { useLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import type { ReminderScheduler } from "@/features/reminders/createReminderScheduler";
import type { Reminder } from "@/features/reminders/planReminders";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import type { ReminderOptions } from "@/features/settings/ReminderOptions";
import { useNowMs } from "@/hooks/useClock";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import { useStoreValue } from "@/hooks/useStoreValue";

export const RemindersContext = createContext<ReminderScheduler | null>(null);

export function useReminderScheduler(): ReminderScheduler {
  return useRequiredContext(RemindersContext, "RemindersContext");
}

/** Returns null if the chosen location does not exist. It never falls back to another location. */
export function useReminderLocation(): Location | null {
  return useLocation(useSetting("reminderLocationId"));
}

/** Returns the scheduled reminders that are not yet due, in time order. */
export function useUpcomingReminders(): Reminder[] {
  const status = useStoreValue(useReminderScheduler(), (state) => state);
  const nowMs = useNowMs();
  return status.state === "scheduled" ? status.reminders.filter(({ triggerMs }) => triggerMs > nowMs) : [];
}

export function useReminderOptions(): [ReminderOptions, (changes: Partial<ReminderOptions>) => void] {
  const options = useSetting("reminderOptions");
  const updateSettings = useUpdateSettings();
  return [options, (changes) => updateSettings({ reminderOptions: { ...options, ...changes } })];
}
