import * as v from "valibot";

import { COORDINATE_FORMAT_OPTIONS } from "@/features/coordinates/formatCoordinates";

import { bestDaysSearchSchema } from "./BestDaysSearch";
import { reminderOptionsSchema } from "./ReminderOptions";

export const settingsSchema = v.object({
  activeLocationId: v.nullable(v.string()),
  useCurrentLocation: v.boolean(),
  tempUnit: v.picklist(["F", "C"]),
  windUnit: v.picklist(["mph", "kmh", "kn"]),
  pressureUnit: v.picklist(["hPa", "inHg"]),
  lengthUnit: v.picklist(["imperial", "metric"]),
  clock: v.picklist(["12", "24"]),
  coordFormat: v.picklist(COORDINATE_FORMAT_OPTIONS.map(({ value }) => value)),
  /** 0 for Sunday through 6 for Saturday. */
  weekStart: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(6)),
  /** `null` follows the active location. */
  widgetLocationId: v.nullable(v.string()),
  theme: v.picklist(["dark", "light", "red"]),
  remindersEnabled: v.boolean(),
  /** `null` until reminders are first enabled, and after the deletion of their location. */
  reminderLocationId: v.nullable(v.string()),
  reminderOptions: reminderOptionsSchema,
  bestDaysSearch: bestDaysSearchSchema,
  /** The order of the list of saved locations. */
  locationSortKey: v.picklist(["createdAt", "name", "distance"]),
  /** `null` compares the active location and its nearest neighbours. */
  comparedLocationIds: v.nullable(v.array(v.string())),
  /** A higher wind speed is a conflict for a best window. */
  maxWindKph: v.pipe(v.number(), v.finite(), v.minValue(1)),
  /** When a backup file was last made, or `null` if none was. */
  lastBackupTimeMs: v.nullable(v.pipe(v.number(), v.finite())),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
