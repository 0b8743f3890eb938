import { computeShootingWindow, type ShootingWindow } from "@/features/hunting/shootingWindow";
import type { ShootingHours } from "@/features/locations/Location";
import { formatSunTimes, PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { listClippedPeriods } from "@/features/solunar/periods";
import type { SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import type { WidgetDay } from "@/services/WidgetEntry";
import { formatDate } from "@/utils/formatDate";
import { type ClockFormat, formatCompactTimeRange, type TimeFormat } from "@/utils/formatTime";

const NO_WINDOW_TEXTS = { noSunrise: "No sunrise", noSunset: "No sunset" };

export type WidgetLocation = SolunarLocation & {
  name: string;
  shootingHours?: ShootingHours;
  needsTimeZoneRefresh?: boolean;
};

export type WidgetDayText = Pick<WidgetDay, "dateText" | "sunText" | "periods" | "shootingText" | "timeZoneText">;

/** The row fits about 14 characters, which the sentences and suffixes of `formatShootingWindow` exceed. */
function formatShootingRow(shootingWindow: ShootingWindow, timeFormat: TimeFormat): string {
  return shootingWindow.ok
    ? formatCompactTimeRange(shootingWindow, timeFormat)
    : NO_WINDOW_TEXTS[shootingWindow.errorCode];
}

export function formatWidgetDayText(
  day: SolunarDay,
  location: WidgetLocation,
  clockFormat: ClockFormat,
): WidgetDayText {
  const { timeZone, shootingHours, needsTimeZoneRefresh } = location;
  const timeFormat = { timeZone, clockFormat };
  const dayText: WidgetDayText = {
    dateText: formatDate(day.date, "weekdayMonthDay").toUpperCase(),
    sunText: formatSunTimes(day, timeFormat),
    periods: listClippedPeriods(day, timeZone).map((period) => ({
      kind: period.kind,
      label: PERIOD_KIND_LABELS[period.kind],
      timeText: formatCompactTimeRange(period, timeFormat),
    })),
  };
  if (shootingHours !== undefined) {
    dayText.shootingText = formatShootingRow(computeShootingWindow(location, day.date, shootingHours), timeFormat);
  }
  if (needsTimeZoneRefresh) dayText.timeZoneText = "Phone time";
  return dayText;
}
