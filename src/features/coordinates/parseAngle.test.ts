import { parseAngle } from "./parseAngle";

test.each([
  "-89.5456",
  " −89,5456 ",
  "- 89.5456",
  "89.5456° W",
  "W 089° 32.736'",
  `89°32'44.16"W`,
  "-89 32.736",
  "89-32.736W",
  "08932.736W",
  "-8.95456E+01",
])("reads the longitude %j", (text) => {
  expect(parseAngle(text, "lon")).toEqual({ ok: true, angleDeg: -89.5456, isUnsigned: false });
});

test("flags an angle with neither a sign nor a hemisphere", () => {
  expect(parseAngle("89.5456", "lon")).toEqual({ ok: true, angleDeg: 89.5456, isUnsigned: true });
});

test.each([
  ["emptyText", " "],
  ["unrecognizedFormat", "Oak"],
  ["unrecognizedFormat", "44.5, -89.5"],
  ["axisConflict", "44.5 W"],
  ["signConflict", "-44.5 N"],
  ["latitudeOutOfRange", "91"],
])("returns %s for the latitude %j", (errorCode, text) => {
  expect(parseAngle(text, "lat")).toEqual({ ok: false, errorCode });
});
