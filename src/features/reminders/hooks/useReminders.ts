import { createContext } from "react";

import { useLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import type { ReminderScheduler } from "@/features/reminders/createReminderScheduler";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { useNowMs } from "@/hooks/useClock";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { CalendarDate } from "@/utils/calendarDate";
import { getLocalDate } from "@/utils/timeZone";

export const RemindersContext = createContext<ReminderScheduler | null>(null);

export function useReminderScheduler(): ReminderScheduler {
  return useRequiredContext(RemindersContext, "RemindersContext");
}

/** Returns null if the chosen location does not exist. It never falls back to another location. */
export function useReminderLocation(): Location | null {
  return useLocation(useSetting("reminderLocationId"));
}

/** Returns the date of the last scheduled reminder, or null if none is pending. */
export function useLastReminderDate(): CalendarDate | null {
  const location = useReminderLocation();
  const status = useStoreValue(useReminderScheduler(), (state) => state);
  const nowMs = useNowMs();
  const lastReminder = status.state === "scheduled" ? status.reminders.at(-1) : undefined;
  if (location === null || lastReminder === undefined || lastReminder.triggerMs <= nowMs) return null;
  return getLocalDate(lastReminder.eventStartMs, location.timeZone);
}
