import ICAL from "ical.js";

import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { RIVER } from "@dev/sampleData";

export function createSharedDay({ location = RIVER, date = "2027-10-17", ...options } = {}) {
  const day = computeSolunarDay(location, date);
  return { location, day, clockFormat: "12", coordFormat: "decimal", includesCoordinates: false, ...options };
}

/** Parses with ical.js, which has no code in common with the library that writes the file. */
export function parseIcsEvents(icsText) {
  return new ICAL.Component(ICAL.parse(icsText)).getAllSubcomponents("vevent").map((event) => new ICAL.Event(event));
}
