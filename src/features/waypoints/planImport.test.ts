import { createLocation, RIVER } from "@dev/sampleData";
import { buildNumberedWaypointsXml, buildWaypointXml, wrapInGpx } from "@dev/sampleGpx";
import { parseContent, POND } from "@tests/support/waypointFixtures";

import { buildGpx } from "./buildGpx";
import { convertToLocation, planImport } from "./planImport";

async function planFileImport(text, savedLocations) {
  return planImport(await parseContent(text), savedLocations);
}

test.each([
  ["the same name and position", "River", 45.5, 1],
  ["the same name and a rounded position", "River", 45.500004, 1],
  ["the same name only", "River", 45.501, 0],
  ["the same position only", "Ramp", 45.5, 1],
  ["a rounded position only", "Ramp", 45.499995, 1],
])("counts the duplicates of a waypoint with %s", async (_description, name, lat, expectedCount) => {
  const plan = await planFileImport(wrapInGpx(buildWaypointXml(name, lat, RIVER.lon)), [RIVER]);

  expect(plan.duplicateWaypoints).toHaveLength(expectedCount);
});

test("adds differently named waypoints that share a position in one file", async () => {
  const xml = wrapInGpx(buildWaypointXml("Pond", 1, 2) + buildWaypointXml("Blind", 1, 2));

  expect((await planFileImport(xml, [])).newWaypoints).toHaveLength(2);
});

test("restores an exported location that shares only its position with a saved one", async () => {
  const plan = await planFileImport(buildGpx([{ ...RIVER, name: "Ramp" }, RIVER]), [RIVER]);

  expect(plan.newWaypoints).toMatchObject([{ name: "Ramp" }]);
});

test("adds a waypoint once if another app's file repeats it", async () => {
  expect((await planFileImport(wrapInGpx(buildWaypointXml("Pond", 1, 2).repeat(3)), [])).newWaypoints).toHaveLength(1);
});

test.each([0, 1, 2])("restores the rest of two identical locations when %i are saved", async (savedCount) => {
  const locations = [RIVER, { ...RIVER, id: "river-copy" }];

  const plan = await planFileImport(buildGpx(locations), locations.slice(0, savedCount));

  expect(plan.newWaypoints).toHaveLength(2 - savedCount);
});

test("marks a location with an unknown zone for a lookup", async () => {
  const plan = await planFileImport(buildGpx([createLocation({ timeZone: "Mars/Gale" })]), []);

  expect(convertToLocation(plan.newWaypoints[0]).needsTimeZoneRefresh).toBe(true);
});

test("anchors a tide station at the waypoint's position", () => {
  expect(convertToLocation({ ...POND, tideStationId: "a" }).tideAnchor).toEqual({ lat: POND.lat, lon: POND.lon });
});

test("reports a waypoint with an empty shooting offset as invalid", async () => {
  const xml = buildGpx([createLocation({ shootingHours: { minutesBeforeSunrise: "", minutesAfterSunset: 0 } })]);

  expect((await planFileImport(xml, [])).skippedWaypoints).toEqual([{ name: "River", errorCode: "extensionInvalid" }]);
});

test("offers every waypoint of a file that exceeds the location limit", async () => {
  const plan = await planFileImport(wrapInGpx(buildNumberedWaypointsXml(12_000)), [RIVER]);

  expect(plan.newWaypoints.length).toBe(12_000);
});
