import { JUNEAU } from "@dev/sampleTideLocations";

import { findTideStation, listNearbyTideStations } from "./tideStations";

/** The south side of Pine Channel Bridge, 400 m from the station on its north side. */
const DUPLICATE_ID = "noaa/8724213";

function listNearbyIds(coordinates, radiusKm, selectedStationId) {
  return listNearbyTideStations(coordinates, radiusKm, selectedStationId).map(({ station }) => station.id);
}

test("lists the stations within the radius, nearest first", () => {
  const names = listNearbyTideStations(JUNEAU, 17).map(({ station }) => station.name);

  expect(names).toEqual(["Juneau", "Fritz Cove", "Young Bay"]);
});

test("lists a station across the antimeridian", () => {
  expect(listNearbyIds({ lat: 51.4, lon: -179.9 }, 60)).toEqual(["noaa/TWC2303"]);
});

test.each([90, -90])("lists no station at latitude %p", (lat) => {
  expect(listNearbyIds({ lat, lon: 180 }, 100)).toEqual([]);
});

test("lists one of two stations within 1 km", () => {
  expect(listNearbyIds(findTideStation(DUPLICATE_ID), 0.5)).toEqual(["noaa/8724211"]);
});

test("lists a duplicate that is the selected station", () => {
  expect(listNearbyIds(findTideStation(DUPLICATE_ID), 0.5, DUPLICATE_ID)).toContain(DUPLICATE_ID);
});

test("preserves a non-ASCII station name", () => {
  const [{ station }] = listNearbyTideStations({ lat: 62.47, lon: 6.15 }, 5);

  expect(station.name).toBe("Ålesund");
});

test.each([
  ["the Miami River", { lat: 25.77, lon: -80.2 }, "-sfwmd"],
  ["Napa", { lat: 38.31, lon: -122.28 }, "-cm"],
])("lists no gauge with a clock error at %s", (_name, coordinates, idSuffix) => {
  expect(listNearbyIds(coordinates, 25).filter((id) => id.endsWith(idSuffix))).toEqual([]);
});

test("omits a subordinate station whose reference is in another time zone", () => {
  const puertoVallarta = { lat: 20.62, lon: -105.25 };

  expect(listNearbyIds(puertoVallarta, 10)).toEqual([
    "ticon/vallarta-393a-mex-uhslc_rq",
    "ticon/puertovallarta_flotador-19-mex-unam",
  ]);
});

test("corrects a name that the database takes from another gauge", () => {
  expect(findTideStation("ticon/brighton-btn-gbr-cco").name).toBe("Brighton");
});
