import fc from "fast-check";

import { parseCoordinates } from "./parseCoordinates";

const STAND = { ok: true, lat: 44.5123, lon: -89.5456 };

describe("a position in prose", () => {
  test.each([
    "Food plot east 44.5123, -89.5456 south wind only",
    "Field South 44.5123, -89.5456 west wind",
    "44.5123, -89.5456 NW wind",
    "44.5123, -89.5456 S wind",
    "44.5123, -89.5456 south-west corner",
    "N44.5123 W89.5456 north wind",
    "Field south 44.5123 N 89.5456 W",
    "Stand 2 (44.5123, -89.5456)",
    "Stand 2 [44.5123, -89.5456]",
    "Stand 2, 44.5123, -89.5456",
    "Stand #2 44.5123, -89.5456",
    "Stand 2 N44.5123 W89.5456",
    "1. 44.5123, -89.5456",
    "Rocky Point (44.5123, -89.5456)",
    "Meet at 44.5123, -89.5456. 6am sharp",
    "Meet at 44.5123, -89.5456 6am sharp",
    "44.5123, -89.5456, 5 min walk",
    "17.10.2027 44.5123, -89.5456",
    "44.5123, -89.5456 Long Lake",
    "Lat 44.5123 Lon -89.5456 Long Lake",
    "Lake Long\nLat 44.5123\nLon -89.5456",
    "Blind is at 44.5123, -89.5456. West side of the marsh",
    "Checking in. inreachlink.com/ABC1234 (44.5123, -89.5456)",
    "Oak stand\nN 44° 30.738'\nW 089° 32.736'",
    "Stand 2\r\n44 30.738 N,\r\n\r\n89 32.736 W\r\nElev 310 m",
    "Oak stand\n44.5123\n-89.5456",
    "Ridge North, N 44° 30.738'\nW 89° 32.736'",
    "Oak\n- Lat: 44.5123\n- Lon: -89.5456",
    "Oak\n• Lat: 44.5123\n• Lon: -89.5456",
    "10/17/2027 44.5123, -89.5456 6:30am",
    `N44°30'44.28" W89°32'44.16" 5 miles in`,
    "Deer stand — N44.5123 W89.5456",
    "Deer stand 44.5123, —89.5456",
    "Lat.44.5123 Long.-89.5456",
    "LatLng(44.5123, -89.5456)",
    "Lat (N): 44.5123, Long (W): 89.5456",
    "Lat (N), Long (W): 44.5123, -89.5456",
    '<wpt lat="44.5123" lon="-89.5456">',
    '{"name":"Oak","lng":"-89.5456","lat":"44.5123"}',
    "4.45123E+01, -8.95456E+01",
    "Stand\nLatitude\n44.5123\nLongitude\n-89.5456",
    "Stand\nLongitude:\n-89.5456\nLatitude:\n44.5123",
    "Stand\n44.5123\nN\n89.5456\nW",
    "Stand\nNorth:\n44 30.738\nWest:\n89 32.736",
    "44.5123 latitude, -89.5456 longitude",
    "-89.5456 long 44.5123 lat",
    "The reef is at 44°30.738' N lat., 89°32.736' W long.",
    "Latitude 44.5123 and longitude -89.5456",
    "44°30.738' N and 89°32.736' W",
    "N44.30.738 W89.32.736",
    "Reef 12 44°30.738'N 89°32.736'W",
    "Reef N44°30.738' W89°32.736' 49 ft",
    "Ledge 44.5123, -89.5456 drops 18' to 32'",
    "Stand 44.5123, -89.5456\n20' ladder, 150' from the road",
    "Bring the .308 or .270 to 44.5123, -89.5456",
    "**Lon:** -89.5456 **Lat:** 44.5123",
    "Stand, 44.5123, -89.5456, NW",
    "Wind: NW 10\nLat: 44.5123\nLon: -89.5456",
    "Here...44.5123,-89.5456",
    "WPT001\t44.5123\t-89.5456\t2027-10-17",
  ])("is read from %j", (text) => {
    expect(parseCoordinates(text)).toMatchObject(STAND);
  });

  test.each([
    "–33.8612, 151.2123",
    "Sydney: –33.8612, 151.2123",
    "Lat –33.8612 Lon 151.2123",
    "📍-33.8612, 151.2123",
    "⚓-33.8612, 151.2123",
  ])("keeps the minus sign in %j", (text) => {
    expect(parseCoordinates(text)).toMatchObject({ lat: -33.8612, lon: 151.2123 });
  });

  test("ignores a direction in the sentence after an unsigned position", () => {
    expect(parseCoordinates("Hide at 45.8512, 6.1712. West side")).toMatchObject({ lat: 45.8512, lon: 6.1712 });
  });

  test.each([
    ["ambiguousSign", "Deer stand —44.5123, -89.5456"],
    ["ambiguousSign", "Deer stand –44.5123, -89.5456"],
    ["ambiguousSign", "Deer stand --44.5123, -89.5456"],
    ["ambiguousSign", "Stand (new)-44.5123, -89.5456"],
    ["ambiguousSign", "Field south-44.5123, -89.5456"],
    ["hemisphereInHeading", "Lat (N), Long (W): 44.5123, 89.5456"],
    ["hemisphereInHeading", "Latitude (deg N)\tLongitude (deg W)\n44.5123\t89.5456"],
    ["hemisphereInHeading", "Stand 44.5123, 89.5456 (N/W)"],
    ["longitudeFirst", "LngLat(-89.5456, 44.5123)"],
    ["longitudeFirst", "fromLonLat([-89.5456, 44.5123])"],
    ["longitudeFirst", "Point(-89.5456, 44.5123)"],
    ["longitudeFirst", "MULTIPOINT ((-89.5456 44.5123))"],
    ["longitudeFirst", "POINT ( -89.5456 44.5123 )"],
    ["longitudeFirst", "center: [-89.5456, 44.5123]"],
    ["longitudeFirst", "X, Y: -89.5456, 44.5123"],
    ["longitudeFirst", "-89.5456, 44.5123 (lon, lat)"],
    ["longitudeFirst", "Longitude (E), Latitude (N): 6.1712, 45.8512"],
    ["hemisphereMissing", "South 33.8612, -70.6123"],
    ["secondsOutOfRange", "N 44 30 045 W 89 32 032"],
    ["ambiguousContext", "Longitude (-89.5456) Latitude (44.5123)"],
    ["ambiguousContext", "Bring the .308, .270"],
    ["ambiguousContext", "Stand 44.5123, 89.5456, W"],
    ["ambiguousContext", "Camp at 44.5123, 89.5456 west of the road"],
    ["ambiguousContext", "南纬 33.8612, 东经 151.2123"],
  ])("returns %s for %j", (errorCode, text) => {
    expect(parseCoordinates(text)).toEqual({ ok: false, errorCode });
  });

  test("prose around a signed position gives that position or an error", () => {
    const words = [
      "north",
      "South",
      "east",
      "West",
      "S",
      "W",
      "E",
      "Long",
      "lat",
      "and",
      "Stand",
      "2",
      "6am",
      "—",
      "-",
      ",",
      ".",
      "(",
      ")",
      ":",
      "\n",
    ];
    const prose = fc.array(fc.constantFrom(...words), { maxLength: 3 }).map((items) => items.join(" "));
    const pairs = fc.constantFrom("44.5123, -89.5456", "44.5123 -89.5456", "44°30.738', -89°32.736'");
    const property = fc.property(prose, pairs, prose, (prefix, pair, suffix) => {
      const result = parseCoordinates(`${prefix} ${pair} ${suffix}`);

      expect(result).toMatchObject(result.ok ? STAND : { errorCode: expect.any(String) });
    });

    fc.assert(property, { seed: 45122, numRuns: 3000 });
  });
});

test.each([
  ["32.81, 95.55", ["lat", "lon"]],
  ["32.81, -95.55", ["lat"]],
  ["32.81N 95.55E", []],
  ["geo:32.81,95.55", []],
])("the unsigned axes of %j are %j", (text, expectedAxes) => {
  expect(parseCoordinates(text).unsignedAxes).toEqual(expectedAxes);
});
