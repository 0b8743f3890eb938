import { createNumberedLocations } from "@dev/createNumberedLocations";
import { createLocation, RIVER } from "@dev/sampleData";
import { buildNumberedWaypointsXml, buildWaypointXml, wrapInGpx } from "@dev/sampleGpx";

import { buildGpx } from "./buildGpx";
import { planImport } from "./planImport";

test.each([
  ["the same name and position", "River", 45.5, 1],
  ["the same name and a rounded position", "River", 45.500004, 1],
  ["the same name only", "River", 45.501, 0],
  ["the same position only", "Ramp", 45.5, 1],
  ["a rounded position only", "Ramp", 45.499995, 1],
])("counts the duplicates of a waypoint with %s", (_description, name, lat, expectedCount) => {
  const plan = planImport(wrapInGpx(buildWaypointXml(name, lat, RIVER.lon)), [RIVER]);

  expect(plan.duplicateWaypoints).toHaveLength(expectedCount);
});

test("adds differently named waypoints that share a position in one file", () => {
  const xml = wrapInGpx(buildWaypointXml("Pond", 1, 2) + buildWaypointXml("Blind", 1, 2));

  expect(planImport(xml, []).newLocations).toHaveLength(2);
});

test("restores an exported location that shares only its position with a saved one", () => {
  const plan = planImport(buildGpx([{ ...RIVER, name: "Ramp" }, RIVER]), [RIVER]);

  expect(plan.newLocations).toMatchObject([{ name: "Ramp" }]);
});

test("adds a waypoint once if another app's file repeats it", () => {
  expect(planImport(wrapInGpx(buildWaypointXml("Pond", 1, 2).repeat(3)), []).newLocations).toHaveLength(1);
});

test.each([0, 1, 2])("restores the rest of two identical locations when %i are saved", (savedCount) => {
  const plan = planImport(buildGpx([RIVER, RIVER]), Array(savedCount).fill(RIVER));

  expect(plan.newLocations).toHaveLength(2 - savedCount);
});

test("marks a location with an unknown zone for a lookup", () => {
  const plan = planImport(buildGpx([createLocation({ timeZone: "Mars/Gale" })]), []);

  expect(plan.newLocations[0].needsTimeZoneRefresh).toBe(true);
});

test("reports a waypoint with an empty shooting offset as invalid", () => {
  const xml = buildGpx([createLocation({ shootingHours: { minutesBeforeSunrise: "", minutesAfterSunset: 0 } })]);

  expect(planImport(xml, []).skippedWaypoints).toEqual([{ name: "River", errorCode: "extensionInvalid" }]);
});

test("does not count duplicates toward the location limit", () => {
  const plan = planImport(wrapInGpx(buildNumberedWaypointsXml(1000)), createNumberedLocations(999));

  expect(plan.newLocations).toHaveLength(1);
});

test("rejects a file that exceeds the location limit by one", () => {
  const result = planImport(wrapInGpx(buildNumberedWaypointsXml(1000)), [RIVER]);

  expect(result).toEqual({
    ok: false,
    errorCode: "locationLimitExceeded",
    newLocationCount: 1000,
    availableCount: 999,
  });
});
