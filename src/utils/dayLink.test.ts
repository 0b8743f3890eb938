import * as fc from "fast-check";

import { buildDayLink, parseDayLink } from "./dayLink";

test("a link round-trips any locationId", () => {
  const property = fc.property(fc.string(), (locationId) => {
    const link = { locationId, date: "2027-10-17" };
    expect(parseDayLink(buildDayLink(link))).toEqual(link);
  });

  fc.assert(property, { seed: 1 });
});

test.each(["2027-02-30", "1899-12-31", "2101-01-01", "tomorrow", "2027-10", "%E0%A4%A"])(
  "omits the date %s",
  (date) => {
    expect(parseDayLink(`moonwake://day?locationId=a&date=${date}`)).toEqual({ locationId: "a" });
  },
);

test.each(["https://example.com/day", "moonwake://daytime", "moonwake://expo-development-client/?url=x"])(
  "returns null for %s",
  (url) => {
    expect(parseDayLink(url)).toBeNull();
  },
);
