import type { LocalePreferences } from "@/services/Localization";

import { DEFAULT_BEST_DAYS_SEARCH } from "./BestDaysSearch";
import { DEFAULT_REMINDER_OPTIONS } from "./ReminderOptions";
import type { Settings } from "./Settings";

export function getDefaultSettings(preferences: LocalePreferences): Settings {
  const { measurementSystem, temperatureUnit, uses24HourClock, firstWeekday } = preferences;
  const usesUsUnits = measurementSystem === null ? temperatureUnit === "fahrenheit" : measurementSystem === "us";
  const usesFahrenheit = temperatureUnit === null ? usesUsUnits : temperatureUnit === "fahrenheit";
  return {
    activeLocationId: null,
    useCurrentLocation: false,
    tempUnit: usesFahrenheit ? "F" : "C",
    windUnit: usesUsUnits || measurementSystem === "uk" ? "mph" : "kmh",
    pressureUnit: usesUsUnits ? "inHg" : "hPa",
    lengthUnit: usesUsUnits ? "imperial" : "metric",
    clock: (uses24HourClock ?? !usesUsUnits) ? "24" : "12",
    coordFormat: "decimal",
    weekStart: firstWeekday ?? (usesUsUnits ? 0 : 1),
    widgetLocationId: null,
    theme: "dark",
    remindersEnabled: false,
    reminderLocationId: null,
    reminderOptions: DEFAULT_REMINDER_OPTIONS,
    bestDaysSearch: DEFAULT_BEST_DAYS_SEARCH,
    locationSortKey: "createdAt",
    comparedLocationIds: null,
    maxWindKph: 40,
    lastBackupTimeMs: null,
  };
}
