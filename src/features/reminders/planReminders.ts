import type { ReminderKind, ReminderOptions } from "@/features/settings/ReminderOptions";
import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { getLightSpans } from "@/features/solunar/getLightSpans";
import { PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { getPeriodInterval, listPeriods } from "@/features/solunar/periods";
import type { Period, SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import type { LocalNotification } from "@/services/Notifications";
import { clampDate, createDateRange, listDates } from "@/utils/calendarDate";
import { buildDayLink } from "@/utils/dayLink";
import { HOUR_MS, MINUTE_MS, roundToMinute } from "@/utils/durations";
import { formatCount } from "@/utils/formatCount";
import { formatDate } from "@/utils/formatDate";
import { type ClockFormat, formatTime, formatZonedTimeRange, type TimeFormat } from "@/utils/formatTime";
import { areOverlapping } from "@/utils/timeInterval";
import { getDateInterval, getLocalDate, getZoneAbbreviation, isSkippedDate } from "@/utils/timeZone";

export const PLAN_DAY_COUNT = 90;
/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
/** Android can deliver a notification late, so an event stays in the plan for this long after its start. */
const LATE_DELIVERY_WINDOW_MS = 2 * HOUR_MS;

export type ReminderRequest = {
  location: SolunarLocation & { name: string };
  options: ReminderOptions;
  clockFormat: ClockFormat;
};

/** `id` identifies the event, so it is the same in every plan and for every lead time. */
export type Reminder = LocalNotification & { eventStartMs: number };

/** `title` names the zone, because the device can be in another one when the notification arrives. */
type ReminderEvent = { kind: ReminderKind; startMs: number; title: string };

function listCivilDawnEvents(day: SolunarDay, timeFormat: TimeFormat): ReminderEvent[] {
  return day.events
    .filter(({ kind }) => kind === "civilDawn")
    .map(({ time }) => Date.parse(time))
    .map((startMs) => ({
      kind: "civilDawn",
      startMs,
      title: `First light at ${formatTime(startMs, timeFormat)} ${getZoneAbbreviation(startMs, timeFormat.timeZone)}`,
    }));
}

function createPeriodEvent(period: Period, timeFormat: TimeFormat): ReminderEvent {
  const interval = getPeriodInterval(period);
  const title = `${PERIOD_KIND_LABELS[period.kind]} ${formatZonedTimeRange(interval, timeFormat)}`;
  return { kind: period.kind, startMs: interval.startMs, title };
}

function overlapsDaylight(period: Period, day: SolunarDay, timeZone: string): boolean {
  const lightSpans = getLightSpans(day, getDateInterval(day.date, timeZone));
  return lightSpans.some((span) => span.level !== "night" && areOverlapping(span, getPeriodInterval(period)));
}

function listDayReminders(day: SolunarDay, { location, options, clockFormat }: ReminderRequest): Reminder[] {
  if (day.index < options.minActivityIndex) return [];
  const { timeZone } = location;
  const periodEvents = listPeriods(day)
    .filter((period) => options.kinds.includes(period.kind))
    .filter((period) => !options.isDaylightOnly || overlapsDaylight(period, day, timeZone))
    .map((period) => createPeriodEvent(period, { timeZone, clockFormat }));
  const civilDawnEvents = options.kinds.includes("civilDawn")
    ? listCivilDawnEvents(day, { timeZone, clockFormat })
    : [];

  return [...periodEvents, ...civilDawnEvents].map(({ kind, startMs, title }) => ({
    id: `${location.id}-${kind}-${startMs}`,
    title,
    body: `${location.name} · ${formatCount(day.index, "star")} on ${formatDate(day.date, "weekdayMonthDay")}`,
    url: buildDayLink({ locationId: location.id, date: day.date }),
    triggerMs: roundToMinute(startMs) - options.leadMinutes * MINUTE_MS,
    eventStartMs: startMs,
  }));
}

/**
 * Returns at most `MAX_REMINDER_COUNT` reminders from the next `PLAN_DAY_COUNT` days, in time order. The first ones
 * can have a `triggerMs` before `nowMs`; see `LATE_DELIVERY_WINDOW_MS`.
 */
export function planReminders(request: ReminderRequest, nowMs: number): Reminder[] {
  const { location } = request;
  const earliestStartMs = nowMs - LATE_DELIVERY_WINDOW_MS;
  const startDate = clampDate(getLocalDate(earliestStartMs, location.timeZone));
  const reminders: Reminder[] = [];

  for (const date of listDates(createDateRange(startDate, PLAN_DAY_COUNT))) {
    if (isSkippedDate(date, location.timeZone)) continue;
    const newReminders = listDayReminders(computeSolunarDay(location, date), request)
      .filter(({ eventStartMs }) => eventStartMs >= earliestStartMs)
      // Two dates list a period that crosses midnight. The first date on which it passes the filters is used.
      .filter(({ id }) => !reminders.some((reminder) => reminder.id === id));
    // A date is planned entirely or not at all, so that the last date shown in Settings is complete.
    if (reminders.length + newReminders.length > MAX_REMINDER_COUNT) break;
    reminders.push(...newReminders);
  }
  return reminders.sort((first, second) => first.eventStartMs - second.eventStartMs);
}
