import type { LocalePreferences, Localization } from "@/services/Localization";

export type FakeLocalization = Localization & { timeZone: string; preferences: LocalePreferences };

export function createFakeLocalization(): FakeLocalization {
  const localization: FakeLocalization = {
    timeZone: "America/Chicago",
    preferences: {
      measurementSystem: "us",
      temperatureUnit: "fahrenheit",
      uses24HourClock: false,
      firstWeekday: 0,
      dateOrder: "monthFirst",
      regionCode: "US",
    },
    getTimeZone: () => localization.timeZone,
    getPreferences: () => localization.preferences,
  };
  return localization;
}
