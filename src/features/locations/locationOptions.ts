import type { ChangeTimes } from "@/utils/ChangeTimes";

import type { Location } from "./Location";

/** The fields that the user sets, apart from the name and the position. `tideAnchor` belongs to `tideStationId`. */
export const OPTION_NAMES = [
  "chosenTimeZone",
  "shootingHours",
  "preferredWinds",
  "tideStationId",
  "preferredTideStages",
  "dismissedTideStationId",
] as const satisfies (keyof Location)[];

type OptionName = (typeof OPTION_NAMES)[number];
export type LocationOptions = Pick<Location, OptionName>;

/** Returns the options of `location`, without those that are an empty list, which means the same as an absent one. */
export function getOptions(location: Location): LocationOptions {
  const entries = OPTION_NAMES.map((name) => [name, location[name]] as const);
  return Object.fromEntries(entries.filter(([, value]) => !Array.isArray(value) || value.length > 0));
}

/** Returns the change times of `location`, with `nowMs` for each option that differs in `editedLocation`. */
export function updateOptionChangeTimes(location: Location, editedLocation: Location, nowMs: number): ChangeTimes {
  const options = getOptions(location);
  const editedOptions = getOptions(editedLocation);
  const changeTimesMs = { ...location.optionChangeTimesMs };
  for (const name of OPTION_NAMES) {
    if (JSON.stringify(options[name]) !== JSON.stringify(editedOptions[name])) changeTimesMs[name] = nowMs;
  }
  return changeTimesMs;
}
