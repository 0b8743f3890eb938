import * as v from "valibot";

export const REMINDER_KINDS = [
  "major",
  "minor",
  "civilDawn",
  "shootingStart",
  "shootingEnd",
  "highTide",
  "lowTide",
] as const;
export const LEAD_MINUTES_VALUES = [0, 15, 30, 60, 90, 120] as const;
/** The activity index is never below 1, and reaches 5 only at high latitudes. */
export const MIN_ACTIVITY_INDEX_VALUES = [1, 2, 3, 4] as const;

export const reminderOptionsSchema = v.object({
  kinds: v.array(v.picklist(REMINDER_KINDS)),
  leadMinutes: v.picklist(LEAD_MINUTES_VALUES),
  /** It does not apply to shooting hours. */
  minActivityIndex: v.picklist(MIN_ACTIVITY_INDEX_VALUES),
  /** Keeps only the periods and tides that overlap civil dawn to civil dusk. It applies to no other kind. */
  isDaylightOnly: v.boolean(),
});

export type ReminderKind = (typeof REMINDER_KINDS)[number];
export type ReminderOptions = v.InferOutput<typeof reminderOptionsSchema>;

export const DEFAULT_REMINDER_OPTIONS: ReminderOptions = {
  kinds: ["major"],
  leadMinutes: 30,
  minActivityIndex: 1,
  isDaylightOnly: true,
};
