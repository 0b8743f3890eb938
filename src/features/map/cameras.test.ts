import { listNeighbors } from "@/features/locations/listNeighbors";
import { createNumberedLocations } from "@dev/createNumberedLocations";
import { RIVER } from "@dev/sampleData";
import { buildLocationNorthOfRiver } from "@tests/support/weatherFixtures";

import { centerViewport, frameNeighbors } from "./cameras";

test.each([
  ["only the origin without neighbours", [], 1],
  ["near neighbours without a distant one", [0.5, 1, 22], 3],
  ["distant neighbours if none is near", [40, 90], 3],
  ["a distant neighbour if the only near one is at the origin", [0, 22], 3],
])("frameNeighbors frames %s", (_description, distancesKm, expectedCount) => {
  const neighbors = distancesKm.map((distanceKm) => buildLocationNorthOfRiver(distanceKm));

  expect(frameNeighbors(RIVER, neighbors).positions).toHaveLength(expectedCount);
});

test("listNeighbors returns at most 11 locations", () => {
  const locations = createNumberedLocations(1000);

  expect(listNeighbors(locations[500], locations)).toHaveLength(11);
});

test("listNeighbors includes a location across the antimeridian", () => {
  const neighbor = { ...RIVER, id: "east", lon: -179.99 };

  expect(listNeighbors({ ...RIVER, lon: 179.99 }, [neighbor])).toEqual([neighbor]);
});

test("centerViewport does not zoom out", () => {
  expect(centerViewport(RIVER, { center: RIVER, zoom: 18 }).zoom).toBe(18);
});
