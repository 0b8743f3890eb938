import type { BodyEventKind } from "@/features/astronomy/findBodyEvents";
import type { CalendarDate } from "@/utils/calendarDate";

export const PERIOD_KINDS = ["major", "minor"] as const;
export const PERIOD_TRIGGERS = ["transit", "underfoot", "rise", "set"] as const;
export const PHASE_NAMES = [
  "New moon",
  "Waxing crescent",
  "First quarter",
  "Waxing gibbous",
  "Full moon",
  "Waning gibbous",
  "Last quarter",
  "Waning crescent",
] as const;
export const INDEX_TERM_REASONS = ["base", "newMoon", "fullMoon", "sunrise", "sunset", "majorNearMinor"] as const;
export const LIGHT_LEVELS = ["night", "twilight", "day"] as const;

/** The fields of a `Location` that the solunar calculation reads. */
export type SolunarLocation = { id: string; lat: number; lon: number; timeZone: string };

export type SolunarEventKind = BodyEventKind;

export type SolunarEvent = { kind: SolunarEventKind; time: string };

/** `start` and `end` are the true instants, which can lie on an adjacent date. */
export type Period = {
  kind: (typeof PERIOD_KINDS)[number];
  start: string;
  end: string;
  peak: string;
  trigger: (typeof PERIOD_TRIGGERS)[number];
};

export type PhaseName = (typeof PHASE_NAMES)[number];

/** One term of the activity index. */
export type IndexTerm = {
  reason: (typeof INDEX_TERM_REASONS)[number];
  points: number;
};

/** `twilight` is between civil dawn and sunrise, and between sunset and civil dusk. */
export type LightLevel = (typeof LIGHT_LEVELS)[number];

/** Every instant is a UTC ISO string. An event field holds the first event of its kind on the date. */
export type SolunarDay = {
  locationId: string;
  date: CalendarDate;
  /** Every event of the date, in time order. */
  events: SolunarEvent[];
  /** The light level at the first instant of the date. It distinguishes polar day from polar night. */
  initialLightLevel: LightLevel;
  majors: Period[];
  minors: Period[];
  /** See `findRecommendedPeriod`. */
  recommendedPeriod: Period | null;
  sunrise: string | null;
  sunset: string | null;
  sunTransit: string | null;
  moonrise: string | null;
  moonset: string | null;
  moonTransit: string | null;
  moonUnderfoot: string | null;
  phaseName: PhaseName;
  /** Illuminated fraction of the disc (0 to 1) at local noon. */
  illumination: number;
  /** True if local noon lies between a new moon and the following full moon. */
  isWaxing: boolean;
  moonAgeDays: number;
  /** The activity index (1 to 5): the sum of the points of `indexTerms`. */
  index: number;
  /** The terms that scored at least one point. */
  indexTerms: IndexTerm[];
};
