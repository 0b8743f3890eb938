import { getCalendars, getLocales } from "expo-localization";
import moment from "moment-timezone";

import type { Localization } from "@/services/Localization";
import type { DateOrder } from "@/utils/formatDate";
import { isKnownTimeZone } from "@/utils/timeZone";

function getDateOrder(locale: string): DateOrder {
  const parts = new Intl.DateTimeFormat(locale, { month: "short", day: "numeric" }).formatToParts(0);
  return parts.find(({ type }) => type === "day" || type === "month")?.type === "day" ? "dayFirst" : "monthFirst";
}

export const deviceLocalization: Localization = {
  getTimeZone() {
    const [{ timeZone }] = getCalendars();
    // Android can report a custom identifier such as "GMT+05:30"; moment then matches a zone by its UTC offsets.
    return timeZone !== null && isKnownTimeZone(timeZone) ? timeZone : moment.tz.guess(true);
  },
  getPreferences() {
    const [{ measurementSystem, temperatureUnit, languageTag, languageCode, regionCode }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      measurementSystem,
      temperatureUnit,
      uses24HourClock: uses24hourClock,
      // expo-localization numbers Sunday as 1.
      firstWeekday: firstWeekday === null ? null : firstWeekday - 1,
      // The region is a separate setting on iOS, and it decides the order.
      dateOrder: getDateOrder(languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag),
      regionCode,
    };
  },
};
