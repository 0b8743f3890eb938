import { createTrip } from "@tests/support/logFixtures";

import { getSpeciesKey, listRecentSpecies } from "./species";

test.each([
  ["Speckled trout", " speckled\u00a0 TROUT "],
  ["Whitetail", "White tail"],
  ["Cooper's hawk", "Cooper’s hawk"],
  ["Doré", "Dore\u0301"],
])("%j and %j have the same key", (first, second) => {
  expect(getSpeciesKey(first)).toBe(getSpeciesKey(second));
});

test("listRecentSpecies returns each species once, latest first, in its latest spelling", () => {
  const trips = [
    createTrip({ entries: [{ species: "Coho" }, { species: "Chinook" }] }),
    createTrip({ entries: [{ species: "Steelhead" }, { species: "coho" }] }),
  ];

  expect(listRecentSpecies(trips)).toEqual(["Chinook", "Coho", "Steelhead"]);
});
