import { type CalendarDate, isSupportedDate } from "./calendarDate";

const DAY_LINK_BASE = "moonwake://day";
const DAY_LINK_PATTERN = /^moonwake:\/\/day\/?(?:\?([^#]*))?(?:#.*)?$/;

/** A link without `date` opens today. One without `locationId` opens today at the active location. */
type DayLink = { locationId?: string; date?: CalendarDate };

export function buildDayLink({ locationId, date }: DayLink): string {
  if (locationId === undefined) return DAY_LINK_BASE;
  const link = `${DAY_LINK_BASE}?locationId=${encodeURIComponent(locationId)}`;
  return date === undefined ? link : `${link}&date=${date}`;
}

/** Returns null if `url` is not a link to the Day view. An invalid `date` parameter is omitted from the result. */
export function parseDayLink(url: string): DayLink | null {
  const match = DAY_LINK_PATTERN.exec(url);
  if (match === null) return null;
  const parameters = new URLSearchParams(match[1]);
  const date = parameters.get("date");
  return {
    locationId: parameters.get("locationId") ?? undefined,
    date: date !== null && isSupportedDate(date) ? date : undefined,
  };
}
