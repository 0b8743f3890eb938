import { sumBy } from "@/features/log/sumBy";

export const MIN_INFORMATIVE_TRIP_COUNT = 10;
const MIN_Z_SCORE = 2;
/** The z-score ignores scale, so residuals that are only floating-point error must count as 0. */
const ROUNDING_TOLERANCE = 1e-12;

/** The hours and the count of one trip, inside and outside a condition. */
export type TripSplit = { insideHours: number; outsideHours: number; insideCount: number; outsideCount: number };
export type Tally = { hours: number; count: number };
type Verdict = "tooFewTrips" | "noClearDifference" | "higher" | "lower";
export type RateComparison = { verdict: Verdict; informativeTripCount: number; inside: Tally; outside: Tally };

/** Returns the count per hour as it is displayed: 2 significant digits, or an integer from 10. Null without hours. */
export function getDisplayedRate({ hours, count }: Tally): number | null {
  if (hours === 0) return null;
  const rate = count / hours;
  return rate >= 10 ? Math.round(rate) : Number(rate.toPrecision(2));
}

function isInformative({ insideHours, outsideHours, insideCount, outsideCount }: TripSplit): boolean {
  return insideHours > 0 && outsideHours > 0 && insideCount + outsideCount > 0;
}

/** Returns the count inside the condition, minus the count that the trip's own average rate predicts there. */
function getResidual({ insideHours, outsideHours, insideCount, outsideCount }: TripSplit): number {
  return insideCount - ((insideCount + outsideCount) * insideHours) / (insideHours + outsideHours);
}

function getVerdict(residuals: readonly number[], rateDifference: number): Verdict {
  if (residuals.length < MIN_INFORMATIVE_TRIP_COUNT) return "tooFewTrips";
  const sumOfSquares = sumBy(residuals, (residual) => residual ** 2);
  const zScore =
    sumOfSquares < ROUNDING_TOLERANCE ? 0 : sumBy(residuals, (residual) => residual) / Math.sqrt(sumOfSquares);
  if (zScore >= MIN_Z_SCORE && rateDifference > 0) return "higher";
  if (zScore <= -MIN_Z_SCORE && rateDifference < 0) return "lower";
  return "noClearDifference";
}

/**
 * Tests whether the rate inside a condition differs from the rate outside it. Each trip is one observation, compared
 * only with itself, because animals come in groups and good days differ from bad ones.
 */
export function compareRates(trips: readonly TripSplit[]): RateComparison {
  const inside = { hours: sumBy(trips, (trip) => trip.insideHours), count: sumBy(trips, (trip) => trip.insideCount) };
  const outside = {
    hours: sumBy(trips, (trip) => trip.outsideHours),
    count: sumBy(trips, (trip) => trip.outsideCount),
  };
  const residuals = trips.filter(isInformative).map(getResidual);
  const rateDifference = (getDisplayedRate(inside) ?? 0) - (getDisplayedRate(outside) ?? 0);
  return { verdict: getVerdict(residuals, rateDifference), informativeTripCount: residuals.length, inside, outside };
}
