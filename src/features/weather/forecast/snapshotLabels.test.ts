import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/durations";
import { RIVER } from "@dev/sampleData";
import { buildLocationNorthOfRiver, buildSnapshot, NOW_MS } from "@tests/support/weatherFixtures";

import { formatSnapshotLabel } from "./snapshotLabels";

const snapshot = buildSnapshot();

test.each([
  [-MINUTE_MS, 0, "Updated just now"],
  [-3 * DAY_MS, 0, "Updated Oct 17, before your phone’s clock changed"],
  [4 * MINUTE_MS, 0.6, "Updated 4 min ago"],
  [4 * MINUTE_MS, 8, "Updated 4 min ago · from 8.0 km away"],
  [3 * HOUR_MS, 0.6, "Updated 3 h ago · from 600 m away"],
  [3 * HOUR_MS, 0.08, "Updated 3 h ago"],
])("an age of %i ms at a distance of %p km gives %s", (ageMs, northKm, expected) => {
  const position = buildLocationNorthOfRiver(northKm);

  expect(formatSnapshotLabel([{ snapshot, position }], NOW_MS + ageMs, "metric")).toBe(expected);
});

test("several snapshots give the greatest age and distance", () => {
  const items = [
    { snapshot, position: buildLocationNorthOfRiver(8) },
    { snapshot: { ...snapshot, fetchedAt: new Date(NOW_MS - HOUR_MS).toISOString() }, position: RIVER },
  ];

  expect(formatSnapshotLabel(items, NOW_MS, "imperial")).toBe("Updated 1 h ago · from up to 5.0 mi away");
});
