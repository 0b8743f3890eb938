import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { RIVER } from "@dev/sampleData";
import { buildLocationNorthOfRiver } from "@tests/support/weatherFixtures";

import { selectComparedLocations, sortByDistance } from "./comparedLocations";

const buildLocations = (distancesKm) => distancesKm.map((distanceKm) => buildLocationNorthOfRiver(distanceKm));

function selectIds(otherLocations, chosenIds = null) {
  return selectComparedLocations(sortByDistance(RIVER, [...otherLocations, RIVER]), chosenIds).map(({ id }) => id);
}

test("selects the active location and then its neighbours within 100 km, nearest first", () => {
  expect(selectIds(buildLocations([101, 99, 3]))).toEqual(["river", "north-3", "north-99"]);
});

test("selects at most 12 locations", () => {
  expect(selectIds(buildLocations(Array.from({ length: 20 }, (_, index) => index + 1)))).toHaveLength(12);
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
