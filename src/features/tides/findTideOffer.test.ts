import { ANNECY } from "@dev/sampleData";
import { JUNEAU } from "@dev/sampleTideLocations";

import { findTideOffer } from "./findTideOffer";

const JUNEAU_ID = JUNEAU.tideStationId;
const SITKA = { lat: 57.05, lon: -135.34 };
const AUKE_BAY = { lat: 58.38, lon: -134.64 };
const INLAND = { lat: ANNECY.lat, lon: ANNECY.lon };

test("offers the nearest station when tides are off", () => {
  expect(findTideOffer(SITKA).nearest.station.name).toBe("Sitka");
});

test("returns null when the nearest station is beyond 25 km", () => {
  expect(findTideOffer({ lat: 57, lon: -136.4 })).toBeNull();
});

test("returns null while a station is in use", () => {
  expect(findTideOffer(JUNEAU)).toBeNull();
});

test("returns null while the dismissed station is within 25 km", () => {
  expect(findTideOffer({ ...AUKE_BAY, dismissedTideStationId: JUNEAU_ID })).toBeNull();
});

test("offers another station after a move away from the dismissed one", () => {
  expect(findTideOffer({ ...SITKA, dismissedTideStationId: JUNEAU_ID }).nearest.station.name).toBe("Sitka");
});

test("returns an offer without a station after a move inland", () => {
  expect(findTideOffer({ ...JUNEAU, ...INLAND })).toEqual({ nearest: null, dismissalId: JUNEAU_ID });
});

test("returns null after the dismissal of an offer without a station", () => {
  expect(findTideOffer({ ...JUNEAU, ...INLAND, dismissedTideStationId: JUNEAU_ID })).toBeNull();
});
