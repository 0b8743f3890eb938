import { computeShootingWindow, type ShootingWindow } from "@/features/hunting/shootingWindow";
import type { Location } from "@/features/locations/Location";
import { validateDateRange } from "@/features/planning/dateRanges";
import { describeClockChange } from "@/features/planning/dayDescriptions";
import { computeSolunarDays } from "@/features/solunar/computeSolunarDays";
import type { PeriodInterval } from "@/features/solunar/periodIntervals";
import { listClippedPeriods } from "@/features/solunar/periods";
import type { SolunarDay, SolunarEventKind, SolunarLocation } from "@/features/solunar/SolunarDay";
import type { TideLocation } from "@/features/tides/findLocationTideStation";
import { listDateTideExtremes } from "@/features/tides/listDateTideExtremes";
import type { TideExtreme } from "@/features/tides/TideExtreme";
import { type CalendarDate, type DateRange, listDates } from "@/utils/calendarDate";
import { mapBatches } from "@/utils/mapBatches";
import type { TaskOptions } from "@/utils/TaskOptions";
import { getDateInterval } from "@/utils/timeZone";

type SeasonLocation = SolunarLocation & TideLocation & Pick<Location, "shootingHours">;

type SeasonQuery = DateRange & {
  /** The dates of the range to return, in the order to return them. The default is every date. */
  dates?: readonly CalendarDate[];
};

/** The values that the Day view shows for `date`. */
export type SeasonRow = {
  date: CalendarDate;
  day: SolunarDay;
  /** Clipped to the date. */
  periods: PeriodInterval[];
  sunrisesMs: number[];
  sunsetsMs: number[];
  /** Null if the location has no shooting hours. */
  shootingWindow: ShootingWindow | null;
  /** Null if the location has no tide station in use. */
  tideExtremes: TideExtreme[] | null;
  clockChangeText: string | null;
};

function listEventTimesMs(day: SolunarDay, kind: SolunarEventKind): number[] {
  return day.events.filter((event) => event.kind === kind).map(({ time }) => Date.parse(time));
}

function buildSeasonRow(location: SeasonLocation, day: SolunarDay): SeasonRow {
  const { timeZone, shootingHours } = location;
  const { date } = day;
  return {
    date,
    day,
    periods: listClippedPeriods(day, timeZone),
    sunrisesMs: listEventTimesMs(day, "sunrise"),
    sunsetsMs: listEventTimesMs(day, "sunset"),
    shootingWindow: shootingHours ? computeShootingWindow(location, date, shootingHours) : null,
    tideExtremes: listDateTideExtremes(location, date),
    clockChangeText: describeClockChange(getDateInterval(date, timeZone), timeZone),
  };
}

/**
 * Returns the rows of every share format: one for each date that exists in the zone of `location`. Rejects with
 * `RangeError` for an invalid `location` or range, and with `Error` at the first batch after `signal` is aborted.
 */
export async function buildSeasonRows(
  location: SeasonLocation,
  query: SeasonQuery,
  options?: TaskOptions,
): Promise<SeasonRow[]> {
  validateDateRange(query);
  const batches = await mapBatches(
    query.dates ?? listDates(query),
    (dates) => computeSolunarDays(location, dates).map((day) => buildSeasonRow(location, day)),
    options,
  );
  return batches.flat();
}
