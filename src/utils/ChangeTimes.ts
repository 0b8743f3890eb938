import * as v from "valibot";

export const changeTimesSchema = v.record(v.string(), v.pipe(v.number(), v.finite()));

/** The time of each field's last change, by field name. A value that release 1.0 stored has none. */
export type ChangeTimes = v.InferOutput<typeof changeTimesSchema>;
