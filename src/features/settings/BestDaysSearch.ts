import * as v from "valibot";

import { isSupportedDate } from "@/utils/calendarDate";

const dateSchema = v.pipe(v.string(), v.check(isSupportedDate));

export const bestDaysSearchSchema = v.object({
  dayCount: v.picklist([30, 90, 365, "custom"]),
  /** The start of a numeric `dayCount`. `null` follows today. */
  startDate: v.nullable(dateSchema),
  /** `null` until `dayCount` is first set to "custom". */
  customRange: v.nullable(v.object({ startDate: dateSchema, endDate: dateSchema })),
  weekendsOnly: v.boolean(),
});

export type BestDaysSearch = v.InferOutput<typeof bestDaysSearchSchema>;

export const DEFAULT_BEST_DAYS_SEARCH: BestDaysSearch = {
  dayCount: 30,
  startDate: null,
  customRange: null,
  weekendsOnly: false,
};
