import type { BodyEventKind } from "@/features/astronomy/findBodyEvents";
import type { CalendarDate } from "@/utils/calendarDate";

/** The fields of a `Location` that the solunar calculation reads. */
export type SolunarLocation = { id: string; lat: number; lon: number; timeZone: string };

export type SolunarEventKind = BodyEventKind;

export type SolunarEvent = { kind: SolunarEventKind; time: string };

/** `start` and `end` are the true instants, which can lie on an adjacent date. */
export type Period = {
  kind: "major" | "minor";
  start: string;
  end: string;
  peak: string;
  trigger: "transit" | "underfoot" | "rise" | "set";
};

export type PhaseName =
  | "New moon"
  | "Waxing crescent"
  | "First quarter"
  | "Waxing gibbous"
  | "Full moon"
  | "Waning gibbous"
  | "Last quarter"
  | "Waning crescent";

/** One term of the activity index. */
export type IndexTerm = {
  reason: "base" | "newMoon" | "fullMoon" | "sunrise" | "sunset" | "majorNearMinor";
  points: number;
};

/** `twilight` is between civil dawn and sunrise, and between sunset and civil dusk. */
export type LightLevel = "night" | "twilight" | "day";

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
  /** Among the periods that overlap civil dawn to civil dusk, the one nearest sunrise or sunset. */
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
