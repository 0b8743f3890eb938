import * as v from "valibot";

import { MAX_ACTIVITY_INDEX } from "./labels";
import type { SolunarDay } from "./SolunarDay";

const timeSchema = v.pipe(v.string(), v.isoTimestamp());

const periodSchema = v.object({
  kind: v.picklist(["major", "minor"]),
  start: timeSchema,
  end: timeSchema,
  peak: timeSchema,
  trigger: v.picklist(["transit", "underfoot", "rise", "set"]),
});

const eventSchema = v.object({
  kind: v.picklist([
    "civilDawn",
    "sunrise",
    "sunTransit",
    "sunset",
    "civilDusk",
    "moonrise",
    "moonTransit",
    "moonset",
    "moonUnderfoot",
  ]),
  time: timeSchema,
});

const indexTermSchema = v.object({
  reason: v.picklist(["base", "newMoon", "fullMoon", "sunrise", "sunset", "majorNearMinor"]),
  points: v.number(),
});

export const solunarDaySchema: v.GenericSchema<SolunarDay> = v.object({
  locationId: v.string(),
  date: v.pipe(v.string(), v.isoDate()),
  events: v.array(eventSchema),
  initialLightLevel: v.picklist(["night", "twilight", "day"]),
  majors: v.array(periodSchema),
  minors: v.array(periodSchema),
  recommendedPeriod: v.nullable(periodSchema),
  sunrise: v.nullable(timeSchema),
  sunset: v.nullable(timeSchema),
  sunTransit: v.nullable(timeSchema),
  moonrise: v.nullable(timeSchema),
  moonset: v.nullable(timeSchema),
  moonTransit: v.nullable(timeSchema),
  moonUnderfoot: v.nullable(timeSchema),
  phaseName: v.picklist([
    "New moon",
    "Waxing crescent",
    "First quarter",
    "Waxing gibbous",
    "Full moon",
    "Waning gibbous",
    "Last quarter",
    "Waning crescent",
  ]),
  illumination: v.number(),
  isWaxing: v.boolean(),
  moonAgeDays: v.number(),
  index: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_ACTIVITY_INDEX)),
  indexTerms: v.array(indexTermSchema),
});
