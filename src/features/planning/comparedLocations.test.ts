import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { RIVER } from "@dev/sampleData";
import { buildLocationNorthOfRiver } from "@tests/support/weatherFixtures";

import { selectComparedLocations } from "./comparedLocations";

const buildLocations = (distancesKm) => distancesKm.map((distanceKm) => buildLocationNorthOfRiver(distanceKm));

function selectIds(otherLocations, chosenIds = null) {
  return selectComparedLocations([RIVER, ...otherLocations], RIVER, chosenIds).map(({ id }) => id);
}

test("selects the active location and its neighbours within 100 km, in input order", () => {
  expect(selectIds(buildLocations([101, 99, 3]))).toEqual(["river", "north-99", "north-3"]);
});

test("selects the 11 nearest neighbours", () => {
  const nearestLocations = buildLocations([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);

  const ids = selectIds([buildLocationNorthOfRiver(12), ...nearestLocations]);

  expect(ids).toEqual([RIVER, ...nearestLocations].map(({ id }) => id));
});

test("omits the current location as a neighbour", () => {
  expect(selectIds([buildLocationNorthOfRiver(3, { id: CURRENT_LOCATION_ID })])).toEqual(["river"]);
});

test("selects only the chosen locations, at any distance", () => {
  expect(selectIds(buildLocations([3, 500]), ["north-500"])).toEqual(["north-500"]);
});

test("falls back to the neighbours if no chosen location exists", () => {
  expect(selectIds(buildLocations([3]), ["deleted"])).toEqual(["river", "north-3"]);
});
