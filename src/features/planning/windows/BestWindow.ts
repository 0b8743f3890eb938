import type { Location } from "@/features/locations/Location";
import type { SolunarLocation } from "@/features/solunar/SolunarDay";
import type { TideLocation } from "@/features/tides/findLocationTideStation";
import type { Wind } from "@/features/weather/WeatherSnapshot";
import type { CalendarDate } from "@/utils/calendarDate";
import type { TimeInterval } from "@/utils/timeInterval";

export const HALF_DAYS = ["morning", "afternoon"] as const;
export const SOLUNAR_REASONS = ["major", "minor", "sunrise", "sunset"] as const;

export type HalfDay = (typeof HALF_DAYS)[number];
export type SolunarReason = (typeof SOLUNAR_REASONS)[number];
export type WindowConflict = "thunderstorm" | "strongWind" | "wrongWind" | "wrongTide";

/** The fields of a `Location` that `findBestWindows` reads. */
export type WindowLocation = SolunarLocation &
  TideLocation &
  Pick<Location, "shootingHours" | "preferredWinds" | "preferredTideStages">;

export type RatedCandidate = TimeInterval & {
  /** The first that applies, in the order of `WindowConflict`. */
  conflict: WindowConflict | null;
  /** True if the forecast covers the whole interval. */
  hasForecast: boolean;
  /** True if the wind is a preferred one for the whole interval. */
  hasPreferredWind: boolean;
  /** True if at least half of the interval is in a preferred tide stage. */
  hasPreferredTide: boolean;
  isPrecipitationLikely: boolean;
  score: number;
};

/** The best candidate of a half day. It is a recommendation only if `conflict` is null. */
export type BestWindow = RatedCandidate & {
  date: CalendarDate;
  halfDay: HalfDay;
  activityIndex: number;
  /** In the order of `SOLUNAR_REASONS`. */
  solunarReasons: SolunarReason[];
  /** The wind that causes `conflict`, or else the wind at the midpoint. Null if its speed is unknown. */
  wind: Wind | null;
  /** The maximum in the interval, in percent. */
  precipProb: number | null;
};
