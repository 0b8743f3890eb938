import { createContext } from "react";

import { useLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import type { ReminderScheduler } from "@/features/reminders/createReminderScheduler";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { useRequiredContext } from "@/hooks/useRequiredContext";

export const RemindersContext = createContext<ReminderScheduler | null>(null);

export function useReminderScheduler(): ReminderScheduler {
  return useRequiredContext(RemindersContext, "RemindersContext");
}

/** Returns null if the chosen location does not exist. It never falls back to another location. */
export function useReminderLocation(): Location | null {
  return useLocation(useSetting("reminderLocationId"));
}
