import * as v from "valibot";

import { coordinatesSchema } from "@/features/coordinates/Coordinates";
import { changeTimesSchema } from "@/utils/ChangeTimes";

/** The `id` of the location that follows the device's GPS. Saved locations have a UUID. */
export const CURRENT_LOCATION_ID = "current";
export const CURRENT_LOCATION_NAME = "Current location";
export const MAX_LOCATION_COUNT = 1000;
export const MAX_SHOOTING_OFFSET_MINUTES = 120;
/** Clockwise from north, 45 degrees apart. */
export const WIND_DIRECTIONS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;
/** `high` and `low` last from 2 hours before the extreme to 2 hours after it. */
export const TIDE_STAGES = ["rising", "falling", "high", "low"] as const;

const shootingOffsetSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_SHOOTING_OFFSET_MINUTES));

const shootingHoursSchema = v.object({
  minutesBeforeSunrise: shootingOffsetSchema,
  minutesAfterSunset: shootingOffsetSchema,
});

export const locationSchema = v.object({
  ...coordinatesSchema.entries,
  id: v.pipe(v.string(), v.nonEmpty()),
  name: v.pipe(v.string(), v.nonEmpty()),
  source: v.picklist(["gps", "manual", "map"]),
  /** As stored, the weather provider's zone. After `resolveTimeZone`, the zone to display. */
  timeZone: v.string(),
  /** True while the provider's zone is unknown. After `resolveTimeZone`, true if the device's zone substitutes for it. */
  needsTimeZoneRefresh: v.boolean(),
  /** The coordinates for which the provider's zone was fetched. Absent if they are the location's own. */
  timeZoneOrigin: v.optional(coordinatesSchema),
  /** The zone that the user chose. It is absent while the zone is automatic. */
  chosenTimeZone: v.optional(v.string()),
  isUS: v.boolean(),
  /** The accuracy of the current location's fix, if the device reported one. */
  accuracyM: v.optional(v.number()),
  /** Absent while the feature is off for this location. */
  shootingHours: v.optional(shootingHoursSchema),
  /** The directions that a suitable wind blows from. Absent or empty while the feature is off for this location. */
  preferredWinds: v.optional(v.array(v.picklist(WIND_DIRECTIONS))),
  /** Absent while tides are off for this location. */
  tideStationId: v.optional(v.string()),
  /** The location's coordinates when `tideStationId` was set. If absent, they are its present coordinates. */
  tideAnchor: v.optional(coordinatesSchema),
  /** Absent or empty if every stage is suitable. */
  preferredTideStages: v.optional(v.array(v.picklist(TIDE_STAGES))),
  /** The station whose offer the user dismissed. */
  dismissedTideStationId: v.optional(v.string()),
  /** When each option of the current location last changed. Its `updatedAt` is the time of its last fix. */
  optionChangeTimesMs: v.optional(changeTimesSchema),
  createdAt: v.string(),
  updatedAt: v.string(),
});

export type ShootingHours = v.InferOutput<typeof shootingHoursSchema>;
export type WindDirection = (typeof WIND_DIRECTIONS)[number];
export type TideStage = (typeof TIDE_STAGES)[number];
export type Location = v.InferOutput<typeof locationSchema>;
