import { JUNEAU } from "@dev/sampleTideLocations";

import { findLocationTideStation } from "./findLocationTideStation";
import { getTideStation } from "./tideStations";

const KM_PER_DEG = 111.2;
const station = getTideStation(JUNEAU.tideStationId);

function getPointAtDistance(distanceKm) {
  return { lat: station.lat + distanceKm / KM_PER_DEG, lon: station.lon };
}

function createMovedLocation(chosenDistanceKm, distanceKm) {
  return {
    ...getPointAtDistance(distanceKm),
    tideStationId: station.id,
    tideAnchor: getPointAtDistance(chosenDistanceKm),
  };
}

test("returns null when tideStationId is absent", () => {
  expect(findLocationTideStation({ ...JUNEAU, tideStationId: undefined })).toBeNull();
});

test("returns null when the data has no such station", () => {
  expect(findLocationTideStation({ ...JUNEAU, tideStationId: "noaa/0000000" })).toBeNull();
});

test.each([
  [1, 24],
  [99, 99],
  [80, 89],
  [80, 40],
])("returns a station that was chosen at %p km and is now at %p km", (chosenDistanceKm, distanceKm) => {
  expect(findLocationTideStation(createMovedLocation(chosenDistanceKm, distanceKm))).toBe(station);
});

test.each([
  [1, 26],
  [60, 71],
  [99, 101],
])("returns null for a station that was chosen at %p km and is now at %p km", (chosenDistanceKm, distanceKm) => {
  expect(findLocationTideStation(createMovedLocation(chosenDistanceKm, distanceKm))).toBeNull();
});

test("returns a station at 99 km when tideAnchor is absent", () => {
  expect(findLocationTideStation({ ...getPointAtDistance(99), tideStationId: station.id })).toBe(station);
});
