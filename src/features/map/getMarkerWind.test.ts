import { RIVER } from "@dev/sampleData";

import { getMarkerWind } from "./getMarkerWind";

const STAND = { ...RIVER, preferredWinds: ["SW"] };

test.each([
  [{ windKph: 14, windDirDeg: 225 }, "good", 45, "Good wind · SW 14 km/h · scent goes NE"],
  [{ windKph: 14, windDirDeg: 0 }, "wrong", 180, "Wrong wind · N 14 km/h · scent goes S"],
  [{ windKph: 1, windDirDeg: 225 }, "calm", null, "Calm"],
  [{ windKph: 14, windDirDeg: null }, "unknown", null, "14 km/h"],
  [{ windKph: null, windDirDeg: 225 }, "unknown", null, "Wind unknown"],
  [null, "unknown", null, "No forecast"],
])("the wind %j is %s, with a cone bearing of %s", (wind, verdict, downwindBearingDeg, description) => {
  expect(getMarkerWind(STAND, wind, "kmh")).toMatchObject({ verdict, downwindBearingDeg, description });
});

test("a location without preferred winds has a cone and no verdict label", () => {
  const markerWind = getMarkerWind(RIVER, { windKph: 14, windDirDeg: 180 }, "kmh");

  expect(markerWind).toMatchObject({ downwindBearingDeg: 0, description: "S 14 km/h · scent goes N" });
});
