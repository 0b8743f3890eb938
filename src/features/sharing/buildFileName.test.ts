import * as fc from "fast-check";

import { buildFileName } from "./buildFileName";

const range = { startDate: "2027-11-01", endDate: "2028-01-31" };

test.each([
  ["Deer lease 2026-2027", "moonwake-deer-lease-2026-2027-"],
  ["Tromsø", "moonwake-tromsø-"],
  ["../Pond #2 50%?", "moonwake-pond-2-50-"],
  ["🦆", "moonwake-"],
])("converts the name %j to the prefix %s", (locationName, prefix) => {
  expect(buildFileName({ locationName, range }, "pdf")).toBe(`${prefix}2027-11-01-to-2028-01-31.pdf`);
});

test("distinguishes ranked rows from their range", () => {
  expect(buildFileName({ locationName: "River", range, isRanked: true }, "csv")).toContain("river-best-days");
});

test("returns at most 255 bytes for any name", () => {
  const property = fc.property(fc.string({ unit: "grapheme", minLength: 40, maxLength: 40 }), (locationName) => {
    expect(Buffer.byteLength(buildFileName({ locationName, range }, "pdf"))).toBeLessThanOrEqual(255);
  });
  fc.assert(property, { seed: 16, numRuns: 100 });
});
