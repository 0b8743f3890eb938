import * as fc from "fast-check";

import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { RIVER } from "@dev/sampleData";

import { describeSharedLocation, getDefaultDisclosure } from "./describeSharedLocation";

function getSharedName(fields, options) {
  const location = { ...RIVER, ...fields };
  return describeSharedLocation(location, { ...getDefaultDisclosure(location), ...options }, "decimal").locationName;
}

test.each([
  "Deer lease 2026-2027",
  "Camp 1998/1999",
  "Unit 45, stand 12",
  "FM 1488 lease 2027",
  "TX 2026 2027",
  "Stand 2+3",
  "Marsh+Creek",
  "Mile 12.5 to 14.2",
  "St. Croix/Apple River",
])("keeps the name %j", (name) => {
  expect(getSharedName({ name })).toBe(name);
});

test.each([
  "45.5, -122.6",
  "44.9999, -121.9999",
  "Stand N45 30.000 W122 36.000",
  "45°30′ N 122°36′ W",
  "N4530.000 W12236.000",
  "45.2026,-122.1999",
  "84QVG92X+2X",
  "84qvg92x+2x",
  "84QVG92X+",
  "G92X+2X Portland, Oregon",
  "10T 531250 5038560",
  "10TER3125038560",
  "SU387148",
  "maps.app.goo.gl/a1B2c3",
  "///heron.marsh.dawn",
])("replaces the name %j", (name) => {
  expect(getSharedName({ name })).toBe("My spot");
});

test("replaces a name that is the formatted coordinates of any location", () => {
  const createAngleArbitrary = (max) => fc.double({ min: -max, max, noNaN: true });
  const coordinatesArbitrary = fc.record({ lat: createAngleArbitrary(90), lon: createAngleArbitrary(180) });
  const property = fc.property(coordinatesArbitrary, fc.constantFrom("decimal", "dms"), (coordinates, format) => {
    expect(getSharedName({ ...coordinates, name: formatCoordinates(coordinates, format) })).toBe("My spot");
  });
  fc.assert(property, { seed: 16, numRuns: 500 });
});

test("keeps a name with a position when includesCoordinates is true", () => {
  expect(getSharedName({ name: "45.5, -122.6" }, { includesCoordinates: true })).toBe("45.5, -122.6");
});

test("replaces an edited name that has a position", () => {
  expect(getSharedName({}, { name: "G92X+2X" })).toBe("My spot");
});

test("replaces the name of the current location", () => {
  expect(getSharedName({ id: CURRENT_LOCATION_ID, name: "Current location" })).toBe("My spot");
});
