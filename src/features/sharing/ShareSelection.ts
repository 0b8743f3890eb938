import type { CalendarDate, DateRange } from "@/utils/calendarDate";

export const SHARE_SCOPES = ["day", "week", "month", "bestDays", "custom"] as const;

export type ShareScope = (typeof SHARE_SCOPES)[number];

export type ShareSelection = {
  scope: ShareScope;
  /** The date of `day`, the first date of `week`, and any date of `month`. */
  date: CalendarDate;
  /** The range of `custom`. It can be invalid; see `getRangeErrorCode`. */
  customRange?: DateRange;
};

/** The title of the screen, and the label of each button that opens it. */
export const SHARE_TITLES: Record<ShareScope, string> = {
  day: "Share this day",
  week: "Share this week",
  month: "Share this month",
  bestDays: "Share best days",
  custom: "Share a season",
};
