import { formatCount, formatInteger } from "@/utils/formatCount";
import { MISSING_VALUE_TEXT } from "@/utils/formatUnits";

import { getDisplayedRate, MIN_INFORMATIVE_TRIP_COUNT, type RateComparison, type Tally } from "./compareRates";

export type ComparisonName = "periods" | "sun" | "tide";

type ComparisonTexts = Record<"title" | "insideLabel" | "outsideLabel" | "higher" | "lower" | "bothSides", string>;

export const COMPARISON_TEXTS: Record<ComparisonName, ComparisonTexts> = {
  periods: {
    title: "Majors and minors",
    insideLabel: "In a period",
    outsideLabel: "Other times",
    higher: "You do better in the periods",
    lower: "You do better outside the periods",
    bothSides: "time in and out of a period",
  },
  sun: {
    title: "Sunrise and sunset",
    insideLabel: "Within an hour",
    outsideLabel: "Other times",
    higher: "You do better near sunrise and sunset",
    lower: "You do better away from sunrise and sunset",
    bothSides: "time near and away from sunrise or sunset",
  },
  tide: {
    title: "Tide",
    insideLabel: "Rising",
    outsideLabel: "Falling",
    higher: "You do better on a rising tide",
    lower: "You do better on a falling tide",
    bothSides: "a rising and a falling tide",
  },
};

export function describeVerdict(
  name: ComparisonName,
  { verdict, informativeTripCount }: RateComparison,
): { headline: string; explanation: string } {
  const texts = COMPARISON_TEXTS[name];
  if (verdict === "tooFewTrips") {
    const tripsText = formatCount(MIN_INFORMATIVE_TRIP_COUNT - informativeTripCount, "more trip");
    const explanation = `Log ${tripsText} with a catch or sighting, covering ${texts.bothSides}.`;
    return { headline: "Too early to tell", explanation };
  }
  const sourceText = `From ${formatCount(informativeTripCount, "trip")} that covered both and had entries.`;
  if (verdict === "noClearDifference") {
    return { headline: "No clear difference", explanation: `Any gap here could be luck. ${sourceText}` };
  }
  return { headline: texts[verdict], explanation: sourceText };
}

/** Returns "1.3 an hour", "0.60 an hour" or "0 an hour", or a dash without hours. */
export function formatRate(tally: Tally): string {
  const rate = getDisplayedRate(tally);
  if (rate === null) return MISSING_VALUE_TEXT;
  return `${rate > 0 && rate < 10 ? rate.toPrecision(2) : formatInteger(rate)} an hour`;
}

/** Returns "4.5" or "1,180". */
export function formatHourCount(hours: number): string {
  return hours < 10 ? String(Number(hours.toFixed(1))) : formatInteger(Math.round(hours));
}

/** Returns "44 in 34 h", "3 in 4.5 h" or "1 in 20 min". */
export function formatTally({ hours, count }: Tally): string {
  const durationText = hours > 0 && hours < 1 ? `${Math.round(60 * hours)} min` : `${formatHourCount(hours)} h`;
  return `${formatInteger(count)} in ${durationText}`;
}
