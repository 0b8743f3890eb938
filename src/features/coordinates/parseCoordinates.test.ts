import { parseCoordinates } from "./parseCoordinates";

describe("coordinate pairs", () => {
  test.each([
    "45.5, −122.6",
    "45.5,-122.6",
    "45.5 -122.6",
    "45.5\t–122.6\r\n",
    "45.5\n-122.6",
    "45.5 / -122.6",
    "+45.5, - 122.6",
    "45,5; -122,6",
    "45,5, -122,6",
    "45,5,-122,6",
    "N45,5 W122,6",
    "(45.5000000, -122.6000000)",
    '"45.5, -122.6"',
    "45.5, -122.6.",
    "45.50000004123, -122.59999996",
    "N45.5 W122.6",
    "122.6W 45.5N",
    "45.5n122.6w",
    "45.5 N, -122.6 W",
    "45.5 N - 122.6 W",
    "45,50000°\u00a0N, 122,60000°\u00a0W",
    "45.5 degrees north, 122.6 degrees west",
    "\u200e\u202a45.5, -122.6\u202c",
    "４５．５，－１２２．６",
    "٤٥٫٥، -١٢٢٫٦",
    "Lat 45.5 Lon -122.6",
    "Latitude: 45.5\nLongitude: -122.6",
    "Long: -122.6, Lat: 45.5",
    '{ "lng": -122.6, "lat": 45.5 }',
  ])("reads the decimal degrees in %j", (text) => {
    expect(parseCoordinates(text)).toMatchObject({ ok: true, lat: 45.5, lon: -122.6 });
  });

  test.each([
    "40°26’46”N 79°58′56″W",
    `40°26'46.0"N 79°58'56.0"W`,
    "40º 26' 46'' N, 79º 58' 56'' W",
    `N40°26'46" W079°58'56"`,
    `40°26'46" -79°58'56"`,
    "40 26 46 N 79 58 56 W",
    "40 26 46, -79 58 56",
    "40:26:46N 79:58:56W",
    "40-26-46N 079-58-56W",
    "40d 26m 46s N 79d 58m 56s W",
    `40 deg 26' 46.00" N, 79 deg 58' 56.00" W`,
    "402646N0795856W",
  ])("stores the whole seconds in %j to 4 decimals", (text) => {
    expect(parseCoordinates(text)).toMatchObject({ ok: true, lat: 40.4461, lon: -79.9822 });
  });

  test.each([
    "N 40° 26.767' W 079° 58.933'",
    "N40 26.767 W79 58.933",
    "40 26.767 -79 58.933",
    "40°26,767'N 79°58,933'W",
    "40°26'.767N 79°58'.933W",
    "40-26.767N 079-58.933W",
    "4026.767,N,07958.933,W",
    `40°26'46.02"N 79°58'55.98"W`,
  ])("stores the fractional minutes or seconds in %j to 6 decimals", (text) => {
    expect(parseCoordinates(text)).toMatchObject({ ok: true, lat: 40.446117, lon: -79.982217 });
  });

  test("applies the sign of zero degrees to the minutes", () => {
    expect(parseCoordinates("-0°30' 0°0'")).toMatchObject({ ok: true, lat: -0.5, lon: 0 });
  });

  test("never returns negative zero", () => {
    expect(parseCoordinates("0 S, 0 W")).toMatchObject({ ok: true, lat: 0, lon: 0 });
  });

  test("accepts the limits of both axes", () => {
    expect(parseCoordinates("-90, 180")).toMatchObject({ ok: true, lat: -90, lon: 180 });
  });
});

describe("links and messages", () => {
  test.each([
    "geo:45.5,-122.6",
    "geo:45.5,-122.6,30;u=35",
    "geo:45.5,-122.6?z=12",
    "geo:0,0?q=45.5,-122.6(Duck+blind)",
    "https://www.google.com/maps/@45.5,-122.6,15z",
    "google.com/maps/@45.5,-122.6,15z",
    "https://www.google.co.uk/maps/place/River/@45.4,-122.7,12z/data=!4m6!3m5!8m2!3d45.5!4d-122.6!16s",
    "https://www.google.com/maps/place/B/@45,-122,9z/data=!1m5!8m2!3d44.1!4d-121.1!3m4!8m2!3d45.5!4d-122.6",
    "https://www.google.com/maps/place/45%C2%B030'00.0%22N+122%C2%B036'00.0%22W/@45.4,-122.7,12z",
    "https://www.google.com/maps/search/45.5,+-122.6?entry=tts",
    "https://www.google.com/maps/search/?api=1&query=45.5%2C-122.6",
    "https://www.google.com/maps/dir/?api=1&origin=44,-121&destination=45.5,-122.6",
    "https://maps.google.com/?ll=45,-122&q=loc:45.5,-122.6",
    "https://maps.apple.com/?q=Dropped%20Pin&ll=45.5,-122.6&t=m",
    "https://maps.apple.com/place?address=100%&coordinate=45.500000,-122.600000&name=River",
    "https://www.openstreetmap.org/#map=15/45.5000/-122.6000&layers=C",
    "https://www.openstreetmap.org/?mlat=45.5&mlon=-122.6#map=9/45.1/-122.1",
    "https://example.com/forecast?lon=-122.6&lat=45.5",
    "Meet here: https://maps.google.com/?q=45.5,-122.6.",
    "Dropped pin\n45.5, -122.6\nhttps://maps.app.goo.gl/Ab12",
    "Stand 2: 45.5, -122.6",
    "Waypoint 12\n10/17\nN45 30.000 W122 36.000\nDepth 14 ft",
    `45°30'00.0"N 122°36'00.0"W\n45.500000, -122.600000`,
  ])("reads the marked position in %j", (text) => {
    expect(parseCoordinates(text)).toMatchObject({ ok: true, lat: 45.5, lon: -122.6 });
  });

  test("reads the comma between integers in a link as a separator", () => {
    expect(parseCoordinates("https://maps.apple.com/?ll=45,5")).toMatchObject({ ok: true, lat: 45, lon: 5 });
  });
});

describe("a position beside ordinary words", () => {
  test.each([
    "Deer stand 44.5123, -89.5456",
    "44.5123, -89.5456 (deer stand)",
    "44.5123, -89.5456 - deer stand",
    "Meet at 44.5123, -89.5456 tomorrow at 5:30!",
    "Heron's 44.5123, - 89.5456",
    '"Oak" 44.5123 -89.5456 "new stand"',
    "Ridge north: 44.5123, -89.5456",
    "Hütte 44,5123; -89,5456",
    "GPS 44.5123, -89.5456",
    "• 44.5123, -89.5456 🦌",
    "* 44.5123, -89.5456",
    "📍44.5123, -89.5456 ±5 m",
    "Lat/Long: 44.5123, -89.5456",
    "- N44.5123 W89.5456",
    "N44°30.738' W89°32.736' WGS84",
    "Oak stand\nLatitude: 44.5123\nLongitude: -89.5456",
    "Long Lake 2\nLat: 44.5123\nLon: -89.5456\nAlt: 1,300 ft",
    "Go north 2 miles, then west 1.5 miles to 44.5123, -89.5456.",
  ])("is read from %j", (text) => {
    expect(parseCoordinates(text)).toMatchObject({ ok: true, lat: 44.5123, lon: -89.5456 });
  });

  test.each([
    ["ambiguousSign", "- 44.5123, -89.5456"],
    ["ambiguousSign", "– 44.5123, -89.5456"],
    ["ambiguousSign", "Stand: - 44.5123, -89.5456"],
    ["ambiguousSign", "Stand-44.5123, -89.5456"],
    ["ambiguousSign", "Lat - 44.5123, Lon - 89.5456"],
    ["multiplePositions", "Stand 44.5123, -89.5456\nTruck: 44.6, -89.7"],
    ["multiplePositions", "Stand: 44.5123, -89.5456 Truck: 44.6, -89.7"],
    ["multiplePositions", "Stand 44.5123, -89.5456\nhttps://maps.google.com/?q=44.6,-89.7"],
    ["multiplePositions", "Temp: 45.5, 50.1\nStand 44.5123, -89.5456"],
    ["ambiguousContext", "Stand 44.5, -89.5\nTruck: 44.6, -89.7"],
    ["ambiguousContext", "Stand 94.5123, -89.5456\nTruck: 44.6, -89.7"],
    ["ambiguousContext", "44.5123 by -89.5456\nTruck: 44.6, -89.7"],
    ["ambiguousContext", "Minnows cost 12.50, 13.75 with tax"],
    ["ambiguousContext", "Counted 12,345, 10,200 geese"],
    ["unrecognizedFormat", "minus 33.4123, 151.2123"],
    ["ambiguousContext", "Stand 2 44.5123, -89.5456"],
    ["ambiguousContext", "Stand 2 44 30.738, -89 32.736"],
    ["ambiguousContext", "N44°30' W89°32' 5 miles in"],
    ["ambiguousContext", "Heron's 44.5123 - 89.5456"],
    ["ambiguousContext", "Lake Long 44.5123, -89.5456"],
    ["ambiguousContext", "Stand 44.5123, 89.5456 (W)"],
    ["ambiguousContext", "Puesto 44.5123, 89.5456 Oeste"],
    ["latitudeOutOfRange", "Stand -122.6123, 45.5123"],
    ["longitudeFirst", "POINT(-89.5456 44.5123)"],
    ["longitudeFirst", '"coordinates": [-89.5456, 44.5123]'],
    ["longitudeFirst", "Lon/lat is -89.5456, 44.5123"],
    ["unrecognizedFormat", "Take Highway 51 N, 10 W"],
  ])("returns %s for %j", (errorCode, text) => {
    expect(parseCoordinates(text)).toEqual({ ok: false, errorCode });
  });
});

describe("errors", () => {
  test.each([
    ["emptyText", " \n"],
    ["signConflict", "-45.5 N, 122.6 W"],
    ["signConflict", "45.5 N, +122.6 W"],
    ["latitudeOutOfRange", "-122.6, 45.5"],
    ["latitudeOutOfRange", `90°00'01"N 0°0'0"E`],
    ["latitudeOutOfRange", "https://www.openstreetmap.org/?mlat=95&mlon=10#map=9/45/10"],
    ["longitudeOutOfRange", "45.5, 237.4"],
    ["minutesOutOfRange", `40°61'46"N 79°58'56"W`],
    ["secondsOutOfRange", `40°26'60"N 79°58'56"W`],
    ["singleAngle", "45.5"],
    ["singleAngle", "45,5"],
    ["singleAngle", "40 26.767"],
    ["singleAngle", `40°26'46"N`],
    ["ambiguousSeparator", "45,5,12"],
    ["ambiguousSeparator", "45.5 - 122.6"],
    ["ambiguousSeparator", "45.5-122.6"],
    ["ambiguousSeparator", "40 26 46 19 58"],
    ["ambiguousSeparator", "12 45.5 -122.6"],
    ["hemisphereMissing", "45.5, 122.6 W"],
    ["hemisphereAmbiguous", "48,1° N, 11,5° O"],
    ["axisConflict", "45.5 N, 12.6 S"],
    ["axisConflict", "Lat 45.5 E, Lon 12.6 N"],
    ["multiplePositions", "45.5, -122.6\n44.1, -121.3"],
    ["linkWithoutCoordinates", "https://maps.app.goo.gl/Ab12"],
    ["linkWithoutCoordinates", "geo:0,0?q=Sauvie+Island"],
    ["linkWithoutCoordinates", "https://maps.apple.com/?q=bait&sll=45.5,-122.6"],
    ["linkWithoutCoordinates", "https://www.google.com/maps/dir/Portland/Bend/@44.8,-122,9z"],
    ["linkWithoutCoordinates", "https://yandex.com/maps/?ll=37.62,55.75"],
    ["unrecognizedFormat", "10T 531250 5038570"],
    ["unrecognizedFormat", "84QVGC22+22"],
    ["unrecognizedFormat", "12 Main Street, Suite 4"],
    ["unrecognizedFormat", "33.4 Sur, 70.6 Oeste"],
    ["unrecognizedFormat", "11.5,48.1,520"],
    ["unrecognizedFormat", "45.5.1, 12"],
  ])("returns %s for %j", (errorCode, text) => {
    expect(parseCoordinates(text)).toEqual({ ok: false, errorCode });
  });

  test("accepts 2,000 characters", () => {
    expect(parseCoordinates("45.5, -122.6".padEnd(2000)).ok).toBe(true);
  });

  test("returns textTooLong for 2,001 characters", () => {
    expect(parseCoordinates("45.5, -122.6".padEnd(2001))).toEqual({ ok: false, errorCode: "textTooLong" });
  });
});
