import { getCalendars, getLocales } from "expo-localization";
import moment from "moment-timezone";

import type { Localization } from "@/services/Localization";
import { isKnownTimeZone } from "@/utils/timeZone";

export const deviceLocalization: Localization = {
  getTimeZone() {
    const [{ timeZone }] = getCalendars();
    // Android can report a custom identifier such as "GMT+05:30"; moment then matches a zone by its UTC offsets.
    return timeZone !== null && isKnownTimeZone(timeZone) ? timeZone : moment.tz.guess(true);
  },
  getPreferences() {
    const [{ measurementSystem, temperatureUnit }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      measurementSystem,
      temperatureUnit,
      uses24HourClock: uses24hourClock,
      // expo-localization numbers Sunday as 1.
      firstWeekday: firstWeekday === null ? null : firstWeekday - 1,
    };
  },
};
