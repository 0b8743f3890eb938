import { JETTY } from "../../dev/createSampleTrips";
import { MIRANDA, REYKJAVIK, RIVER, TROMSO } from "../../dev/sampleData";
import type { BrowserCase } from "../BrowserCase";
import { pressButton, scrollToText, waitForText } from "../pageActions";

export const cases: BrowserCase[] = [
  { name: "day", locations: [RIVER], run: (page) => waitForText(page, "River") },
  {
    name: "day-every-option",
    locations: [
      { ...JETTY, shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 0 }, preferredWinds: ["SE", "S"] },
    ],
    scenario: { now: "2027-11-05T11:24:00Z" },
    run: (page) => waitForText(page, /^Tide · /),
  },
  { name: "day-scrolled", locations: [RIVER], run: (page) => scrollToText(page, "Waning gibbous") },
  { name: "day-tomorrow", locations: [RIVER], run: (page) => pressButton(page, "Next day") },
  {
    name: "day-scrubbed",
    locations: [RIVER],
    run: (page) => page.getByRole("slider").click({ position: { x: 250, y: 24 } }),
  },
  {
    name: "day-long-name",
    locations: [MIRANDA],
    settings: { clock: "24", coordFormat: "dms", tempUnit: "C", windUnit: "kmh", pressureUnit: "hPa" },
    run: (page) => waitForText(page, MIRANDA.name),
  },
  {
    name: "day-two-daylight-spans",
    locations: [REYKJAVIK],
    scenario: { now: "2026-06-21T10:00:00Z" },
    run: (page) => waitForText(page, REYKJAVIK.name),
  },
  {
    name: "day-polar",
    locations: [TROMSO],
    scenario: { now: "2026-07-24T10:00:00Z" },
    run: (page) => scrollToText(page, "Sun up all day"),
  },
];
