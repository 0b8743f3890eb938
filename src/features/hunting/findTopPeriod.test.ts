import * as fc from "fast-check";

import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { addDays } from "@/utils/calendarDate";
import { formatTimeRange } from "@/utils/formatTime";
import { createLocation } from "@dev/sampleData";

import { findTopPeriod } from "./findTopPeriod";
import { computeShootingWindow } from "./shootingWindow";

const STAND = createLocation({ lat: 44.38, lon: -91.75, timeZone: "America/Chicago" });
const shootingHours = { minutesBeforeSunrise: 30, minutesAfterSunset: 20 };

function formatTopPeriod(location) {
  const period = findTopPeriod(location, computeSolunarDay(location, "2027-11-05"));
  return formatTimeRange(period, { timeZone: location.timeZone, clockFormat: "12" });
}

test("returns the whole recommended period without shooting hours", () => {
  expect(formatTopPeriod(STAND)).toBe("5:55–7:55 PM");
});

test("clips the period to the end of the shooting window", () => {
  expect(formatTopPeriod({ ...STAND, shootingHours })).toBe("5:55–6:11 PM");
});

test("never returns time outside the shooting window", () => {
  const property = fc.property(fc.nat(3650), (dayOffset) => {
    const date = addDays("2027-01-01", dayOffset);
    const period = findTopPeriod({ ...STAND, shootingHours }, computeSolunarDay(STAND, date));
    fc.pre(period !== null);
    const { startMs, endMs } = computeShootingWindow(STAND, date, shootingHours);

    expect(period.startMs).toBeGreaterThanOrEqual(startMs);
    expect(period.endMs).toBeLessThanOrEqual(endMs);
  });

  fc.assert(property, { seed: 2027 });
});
