import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import type { LocalNotification } from "@/services/Notifications";
import { addDays, type CalendarDate, clampDate, createDateRange, listDates } from "@/utils/calendarDate";
import { buildDayLink } from "@/utils/dayLink";
import { HOUR_MS, MINUTE_MS, roundToMinute } from "@/utils/durations";
import { formatCount } from "@/utils/formatCount";
import { formatDate } from "@/utils/formatDate";
import { getLocalDate, isSkippedDate } from "@/utils/timeZone";

import { listReminderEvents, type ReminderRequest } from "./listReminderEvents";

export const PLAN_DAY_COUNT = 90;
/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
/** Without exact alarms Android can deliver late, so an event stays in the plan for this long after its start. */
const LATE_DELIVERY_WINDOW_MS = 2 * HOUR_MS;

/** `id` identifies the event, so it is the same in every plan and for every lead time. `date` lists the event. */
export type Reminder = LocalNotification & { eventStartMs: number; date: CalendarDate };

function listDayReminders(day: SolunarDay, request: ReminderRequest): Reminder[] {
  const { location, options } = request;
  const { date, index } = day;
  const zoneSuffix = location.needsTimeZoneRefresh ? " · In your phone’s time zone" : "";
  return listReminderEvents(day, request).map(({ kind, startMs, title }) => ({
    id: `${location.id}-${kind}-${startMs}`,
    title,
    body: `${location.name} · ${formatCount(index, "star")} on ${formatDate(date, "weekdayMonthDay")}${zoneSuffix}`,
    url: buildDayLink({ locationId: location.id, date }),
    triggerMs: roundToMinute(startMs) - options.leadMinutes * MINUTE_MS,
    eventStartMs: startMs,
    date,
  }));
}

/**
 * Returns at most `MAX_REMINDER_COUNT` reminders from the next `PLAN_DAY_COUNT` days, in time order. The first ones
 * can have a `triggerMs` before `nowMs`; see `LATE_DELIVERY_WINDOW_MS`.
 */
export function planReminders(request: ReminderRequest, nowMs: number): Reminder[] {
  const { location } = request;
  const earliestStartMs = nowMs - LATE_DELIVERY_WINDOW_MS;
  // The shooting hours of the previous date can end after midnight.
  const previousDate = clampDate(addDays(getLocalDate(earliestStartMs, location.timeZone), -1));
  const reminders: Reminder[] = [];

  for (const date of listDates(createDateRange(previousDate, PLAN_DAY_COUNT + 1))) {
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
