import { getSpeciesKey, rankSpecies, type SpeciesCount, sumBySpecies } from "@/features/log/species";
import { sumBy } from "@/features/log/sumBy";
import { type Entry, getRecordedInterval, type Trip } from "@/features/log/Trip";
import { PHASE_NAMES, type PhaseName } from "@/features/solunar/SolunarDay";
import { HOUR_MS } from "@/utils/durations";
import { mapBatches } from "@/utils/mapBatches";
import type { TaskOptions } from "@/utils/TaskOptions";
import { getOverlapMs, mergeIntervals, type TimeInterval } from "@/utils/timeInterval";

import { compareRates, type RateComparison, type Tally, type TripSplit } from "./compareRates";
import { type DateConditions, getTripConditions, isInAnyInterval } from "./tripConditions";

/** Null selects everything. A species filter keeps the hours of the trips on which that species was not logged. */
type LogFilter = { speciesKey: string | null; locationId: string | null };

export type GroupTally<Group> = Tally & { group: Group; tripCount: number };

export type LogAnalysis = {
  /** The number of finished trips that the figures come from. */
  tripCount: number;
  periods: RateComparison;
  sun: RateComparison;
  /** Inside is the rising tide. Null if no trip has a tide station. */
  tide: RateComparison | null;
  byActivityIndex: GroupTally<number>[];
  byPhase: GroupTally<PhaseName>[];
  /** Every species in the log, whatever the filter, largest count first. */
  speciesCounts: SpeciesCount[];
};

type DateTally = Tally & { tripId: string; date: DateConditions };
type TripMeasurement = { periods: TripSplit; sun: TripSplit; tide: TripSplit | null; dateTallies: DateTally[] };

function splitTrip(bounds: TimeInterval, entries: readonly Entry[], intervals: readonly TimeInterval[]): TripSplit {
  const insideMs = sumBy(mergeIntervals(intervals), (interval) => getOverlapMs(interval, bounds));
  const insideCount = sumBy(entries, ({ timeMs, count }) => (isInAnyInterval(intervals, timeMs) ? count : 0));
  return {
    insideHours: insideMs / HOUR_MS,
    outsideHours: (bounds.endMs - bounds.startMs - insideMs) / HOUR_MS,
    insideCount,
    outsideCount: sumBy(entries, ({ count }) => count) - insideCount,
  };
}

function measureTrip(trip: Trip, { speciesKey }: LogFilter): TripMeasurement {
  const { dates, majors, minors, nearSunriseOrSunset, risingTide } = getTripConditions(trip);
  const bounds = getRecordedInterval(trip);
  const entries = trip.entries.filter(({ species }) => speciesKey === null || getSpeciesKey(species) === speciesKey);
  const dateTallies = dates.map((date) => {
    const { insideHours, insideCount } = splitTrip(bounds, entries, [date]);
    return { tripId: trip.id, date, hours: insideHours, count: insideCount };
  });
  return {
    periods: splitTrip(bounds, entries, [...majors, ...minors]),
    sun: splitTrip(bounds, entries, nearSunriseOrSunset),
    tide: risingTide && splitTrip(bounds, entries, risingTide),
    dateTallies: dateTallies.filter(({ hours, count }) => hours > 0 || count > 0),
  };
}

/** A trip across midnight gives each date its own hours, so it can belong to two groups. */
function sumByGroup<Group>(tallies: DateTally[], getGroup: (date: DateConditions) => Group): GroupTally<Group>[] {
  return [...new Set(tallies.map(({ date }) => getGroup(date)))].map((group) => {
    const groupTallies = tallies.filter(({ date }) => getGroup(date) === group);
    return {
      group,
      tripCount: new Set(groupTallies.map(({ tripId }) => tripId)).size,
      hours: sumBy(groupTallies, ({ hours }) => hours),
      count: sumBy(groupTallies, ({ count }) => count),
    };
  });
}

/** An open trip has no known duration, and one that ended in its first minute has no rate. */
function isComparable({ startMs, endMs, location }: Trip, { locationId }: LogFilter): boolean {
  return endMs !== null && endMs > startMs && (locationId === null || location.id === locationId);
}

export async function analyzeTrips(
  trips: readonly Trip[],
  filter: LogFilter,
  options?: TaskOptions,
): Promise<LogAnalysis> {
  const batches = await mapBatches(
    trips,
    (batch) => ({
      measurements: batch.filter((trip) => isComparable(trip, filter)).map((trip) => measureTrip(trip, filter)),
      speciesCounts: sumBySpecies(batch.flatMap(({ entries }) => entries)),
    }),
    options,
  );
  const measurements = batches.flatMap((batch) => batch.measurements);
  const tideSplits = measurements.map(({ tide }) => tide).filter((split) => split !== null);
  const dateTallies = measurements.flatMap((measurement) => measurement.dateTallies);
  const byActivityIndex = sumByGroup(dateTallies, ({ activityIndex }) => activityIndex);
  const byPhase = sumByGroup(dateTallies, ({ phaseName }) => phaseName);
  return {
    tripCount: measurements.length,
    periods: compareRates(measurements.map(({ periods }) => periods)),
    sun: compareRates(measurements.map(({ sun }) => sun)),
    tide: tideSplits.length === 0 ? null : compareRates(tideSplits),
    byActivityIndex: byActivityIndex.sort((first, second) => second.group - first.group),
    byPhase: byPhase.sort((first, second) => PHASE_NAMES.indexOf(first.group) - PHASE_NAMES.indexOf(second.group)),
    speciesCounts: rankSpecies(batches.flatMap(({ speciesCounts }) => speciesCounts)),
  };
}
