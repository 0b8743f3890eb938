import type { DateOrder } from "@/utils/formatDate";

/** The device's regional preferences. A null field is one that the platform does not report. */
export type LocalePreferences = {
  measurementSystem: "metric" | "us" | "uk" | null;
  temperatureUnit: "celsius" | "fahrenheit" | null;
  uses24HourClock: boolean | null;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekday: number | null;
  dateOrder: DateOrder;
  /** An ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
};

export type Localization = {
  /** Returns the device's current zone, as a name that moment-timezone defines. */
  getTimeZone(): string;
  getPreferences(): LocalePreferences;
};
