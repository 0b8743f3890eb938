import type { Location } from "@/features/locations/Location";
import { buildSeasonRows } from "@/features/sharing/buildSeasonRows";
import { describeSharedLocation, getDefaultDisclosure } from "@/features/sharing/describeSharedLocation";
import type { SharedContent } from "@/features/sharing/SharedContent";
import type { DateRange } from "@/utils/calendarDate";

/** Returns the content of the Share screen with its default options and US units. */
export async function createSharedContent(location: Location, range: DateRange): Promise<SharedContent> {
  return {
    ...describeSharedLocation(location, getDefaultDisclosure(location), "decimal"),
    location,
    range,
    rows: await buildSeasonRows(location, range),
    isRanked: false,
    timeFormat: { timeZone: location.timeZone, clockFormat: "12" },
    lengthUnit: "imperial",
  };
}
