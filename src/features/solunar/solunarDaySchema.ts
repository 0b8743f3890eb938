import * as v from "valibot";

import { BODY_EVENT_KINDS } from "@/features/astronomy/findBodyEvents";

import { MAX_ACTIVITY_INDEX } from "./labels";
import {
  INDEX_TERM_REASONS,
  LIGHT_LEVELS,
  PERIOD_KINDS,
  PERIOD_TRIGGERS,
  PHASE_NAMES,
  type SolunarDay,
} from "./SolunarDay";

const timeSchema = v.pipe(v.string(), v.isoTimestamp());

const periodSchema = v.object({
  kind: v.picklist(PERIOD_KINDS),
  start: timeSchema,
  end: timeSchema,
  peak: timeSchema,
  trigger: v.picklist(PERIOD_TRIGGERS),
});

const eventSchema = v.object({
  kind: v.picklist(BODY_EVENT_KINDS),
  time: timeSchema,
});

const indexTermSchema = v.object({
  reason: v.picklist(INDEX_TERM_REASONS),
  points: v.number(),
});

export const solunarDaySchema: v.GenericSchema<SolunarDay> = v.object({
  locationId: v.string(),
  date: v.pipe(v.string(), v.isoDate()),
  events: v.array(eventSchema),
  initialLightLevel: v.picklist(LIGHT_LEVELS),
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
  phaseName: v.picklist(PHASE_NAMES),
  illumination: v.number(),
  isWaxing: v.boolean(),
  moonAgeDays: v.number(),
  index: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_ACTIVITY_INDEX)),
  indexTerms: v.array(indexTermSchema),
});
