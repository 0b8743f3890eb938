import { parseCoordinates } from "@/features/coordinates/parseCoordinates";
import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { RIVER, TROMSO } from "@dev/sampleData";
import { createSharedDay } from "@tests/support/sharingFixtures";

import { buildShareText } from "./buildShareText";

function buildLines(options) {
  return buildShareText(createSharedDay(options)).split("\n");
}

test("lists the activity index, periods, sun times and phase", () => {
  expect(buildLines()).toEqual([
    "River",
    "Sun, Oct 17, 2027",
    "★★★☆☆ Good",
    "",
    "Major 1:15–3:15 AM (Moon overhead)",
    "Minor 9:40–10:40 AM (Moonset)",
    "Major 1:41–3:41 PM (Moon underfoot)",
    "Minor 6:36–7:36 PM (Moonrise)",
    "",
    "Sunrise: 7:29 AM",
    "Sunset: 6:21 PM",
    "Waning gibbous · 94% lit",
    "",
    "Times in PDT · Moonwake",
  ]);
});

test("replaces sunrise and sunset with the polar text during polar night", () => {
  const lines = buildLines({ location: TROMSO, date: "2027-12-21" });

  expect(lines.filter((line) => line.startsWith("Sun"))).toEqual(["Sun down all day"]);
});

test("names both zone abbreviations on the date of a UTC offset transition", () => {
  expect(buildLines({ date: "2027-11-07" })).toContain("Times in PDT, then PST · Moonwake");
});

test.each(["45.5, -122.6", "Stand N45 30.000 W122 36.000", "45°30′ N 122°36′ W", "N4530.000 W12236.000"])(
  "replaces the name %j, which contains the coordinates",
  (name) => {
    expect(buildLines({ location: { ...RIVER, name } })[0]).toBe("My spot");
  },
);

test("keeps a name that contains the coordinates when includesCoordinates is true", () => {
  const location = { ...RIVER, name: "45.5, -122.6" };

  expect(buildLines({ location, includesCoordinates: true })[0]).toBe("45.5, -122.6");
});

test("keeps a name whose numbers are not the coordinates", () => {
  expect(buildLines({ location: { ...RIVER, name: "Unit 45, stand 12" } })[0]).toBe("Unit 45, stand 12");
});

test("replaces the name of the current location", () => {
  expect(buildLines({ location: { ...RIVER, id: CURRENT_LOCATION_ID, name: "Current location" } })[0]).toBe("My spot");
});

test.each(["decimal", "dms"])("a message with %s coordinates is valid input for parseCoordinates", (coordFormat) => {
  const text = buildShareText(createSharedDay({ coordFormat, includesCoordinates: true }));

  expect(parseCoordinates(text)).toMatchObject({ ok: true, lat: 45.5, lon: -122.6 });
});
