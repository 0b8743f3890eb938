import type { Location } from "@/features/locations/Location";

import { ANNECY, RIVER } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { selectRiverMenuItem } from "../locationActions";
import { openTab, pressButton, waitForText } from "../pageActions";

const locations: Location[] = [
  { ...RIVER, shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 0 }, preferredWinds: ["N", "NE"] },
  { ...ANNECY, preferredWinds: ["S"] },
];

export const cases: BrowserCase[] = [
  { name: "hunting-day", locations, run: (page) => waitForText(page, "Good wind") },
  { name: "hunting-options", locations, run: (page) => selectRiverMenuItem(page, "Hours, wind and tides") },
  { name: "hunting-locations", locations, run: (page) => openTab(page, "Locations") },
  { name: "hunting-weather", locations, run: (page) => pressButton(page, /^Weather: /) },
];
