import type { Location } from "@/features/locations/Location";
import type { DateRange } from "@/utils/calendarDate";
import type { TimeFormat } from "@/utils/formatTime";
import type { LengthUnit } from "@/utils/formatUnits";

import type { SeasonRow } from "./buildSeasonRows";
import type { SharedLocationTexts } from "./describeSharedLocation";

/** The input of every `ShareFormat`. A format prints `locationName` and `coordinatesText`, never `location.name`. */
export type SharedContent = SharedLocationTexts & {
  location: Location;
  range: DateRange;
  rows: SeasonRow[];
  /** True if `rows` are the best days of `range`, best first. Otherwise they are all of its dates. */
  isRanked: boolean;
  timeFormat: TimeFormat;
  lengthUnit: LengthUnit;
};
