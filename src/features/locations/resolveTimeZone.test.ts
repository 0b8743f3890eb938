import { ANNECY } from "@dev/sampleData";

import { resolveTimeZone } from "./LocationsState";
import { needsTimeZoneRequest } from "./providerTimeZone";

describe("resolveTimeZone", () => {
  test.each([
    ["the chosen zone before the provider's", { chosenTimeZone: "Asia/Tokyo" }, "Asia/Tokyo"],
    [
      "the chosen zone without a provider's",
      { chosenTimeZone: "Asia/Tokyo", needsTimeZoneRefresh: true },
      "Asia/Tokyo",
    ],
    ["a chosen nautical zone", { chosenTimeZone: "Etc/GMT+6" }, "Etc/GMT+6"],
    ["the provider's zone", {}, "Europe/Paris"],
    ["the provider's zone if the chosen name is invalid", { chosenTimeZone: "Mars/Gale" }, "Europe/Paris"],
  ])("returns %s, unflagged", (_, fields, timeZone) => {
    const location = resolveTimeZone({ ...ANNECY, ...fields }, "America/Chicago");

    expect(location).toMatchObject({ timeZone, needsTimeZoneRefresh: false });
  });

  test.each([{ needsTimeZoneRefresh: true }, { timeZone: "Mars/Gale" }])(
    "returns the device's zone, flagged, for %j",
    (fields) => {
      const location = resolveTimeZone({ ...ANNECY, ...fields }, "America/Chicago");

      expect(location).toMatchObject({ timeZone: "America/Chicago", needsTimeZoneRefresh: true });
    },
  );

  test.each([
    ["Etc/GMT+6", "America/New_York", "America/New_York"],
    ["Etc/GMT+6", "America/Anchorage", "America/Anchorage"],
    ["Etc/GMT+6", "Pacific/Honolulu", "Etc/GMT+6"],
    ["Etc/GMT-6", "America/Chicago", "Etc/GMT-6"],
    ["Etc/GMT-10", "Australia/Sydney", "Australia/Sydney"],
    ["Etc/GMT", "Europe/Paris", "Europe/Paris"],
  ])("resolves the nautical zone %s on a device in %s to %s", (providerTimeZone, deviceTimeZone, timeZone) => {
    const location = resolveTimeZone({ ...ANNECY, timeZone: providerTimeZone }, deviceTimeZone);

    expect(location).toMatchObject({ timeZone, needsTimeZoneRefresh: false });
  });
});

describe("needsTimeZoneRequest", () => {
  test.each([
    [false, "a fetched zone", {}],
    [true, "a missing zone", { needsTimeZoneRefresh: true }],
    [false, "a chosen zone", { needsTimeZoneRefresh: true, chosenTimeZone: "Asia/Tokyo" }],
    [false, "a zone fetched 1 km away", { timeZoneOrigin: { lat: 45.86, lon: 6.17 } }],
    [true, "a zone fetched 11 km away", { timeZoneOrigin: { lat: 45.95, lon: 6.17 } }],
  ])("returns %s for %s", (expected, _, fields) => {
    expect(needsTimeZoneRequest({ ...ANNECY, ...fields })).toBe(expected);
  });
});
