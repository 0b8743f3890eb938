import fc from "fast-check";

import { parseContent, POND, waypointListArbitrary } from "@tests/support/waypointFixtures";

test.each([
  ["commas", "name,lat,lon\nPond,45.5,-122.6"],
  ["another column order and letter case", "LONGITUDE,Depth,Latitude,NAME\n-122.6,12,45.5,Pond"],
  ["semicolons and decimal commas", "Name;Breite;Länge\r\nPond;45,5;-122,6\r\n"],
  ["quoted decimal commas", `name,lat,lng\nPond,"45,5","-122,6"`],
  ["tabs", "name\tlat\tlong\nPond\t45.5\t-122.6"],
  ["mixed line endings", "Title\nname,lat,lon\rPond,45.5,-122.6\r\n"],
  ["spaces after the delimiters", `lat, lon, name\n45.5, -122.6, "Pond"`],
  ["a delimiter declaration", "sep=;\nname;lat;lon\nPond;45.5;-122.6"],
  ["a title", "My marks, spring, 2027\n\nname;lat;lon\nPond;45,5;-122,6"],
  ["a title that resembles a header", "GPS coordinates,,\nLong Lake,,\nname,lat,lon\nPond,45.5,-122.6"],
  ["a title with quotes", `The "secret" spots\nname,lat,lon\nPond,45.5,-122.6`],
  ["empty rows", "\nname,lat,lon\n,,\n\nPond,45.5,-122.6\n , ,\n"],
  ["empty columns", ",name,,lat,,lon,\n,Pond,,45.5,,-122.6,,"],
  ["a repeated header", "name,lat,lon\nname,lat,lon\nPond,45.5,-122.6"],
  ["GIS headings", "OBJECTID,SiteName,LatDD,Long_DD\n7,Pond,45.5,-122.6"],
  ["a heading that contains Long", "Long name,lat,lon\nPond,45.5,-122.6"],
  ["an unknown name heading", "No,Lake,lat,lon\n7,Pond,45.5,-122.6"],
  ["an empty name and a description", "name,lat,lon,notes\n,45.5,-122.6,Pond"],
  ["degrees, minutes and seconds", `name,lat,lon\nPond,45°30'00"N,122°36'00"W`],
  ["decimal minutes", "name,lat,lon\nPond,N 45 30.000,W 122 36.000"],
  ["NMEA angles", "name,lat,lon\nPond,4530.000N,12236.000W"],
  ["NMEA angles and hemisphere columns", "name,lat,N/S,lon,E/W\nPond,4530.000,N,12236.000,W"],
  ["a negative in brackets", "name,lat,lon\nPond,45.5,(122.6)"],
  ["a trailing minus", "name,lat,lon\nPond,45.5,122.6-"],
  ["a typographic minus", "name,lat,lon\nPond,45.5,−122.6"],
  ["an exponent and a text marker", "name,lat,lon\nPond,4.55E+01,'-122.6"],
  ["hemisphere columns", "name,lat,N/S,lon,E/W\nPond,45.5,N,122.6,W"],
  ["columns for minutes and seconds", "name,Lat deg,Lat min,Lat sec,Lon deg,Lon min,Lon sec\nPond,45,30,0,-122,36,0"],
  ["merged heading cells", "name,Latitude,,Longitude,\nPond,45,30.0,-122,36.0"],
  ["two notations", "name,Lat DM,Lon DM,Lat DD,Lon DD\nPond,45 30.0 N,122 36.0 W,45.5,-122.6"],
  ["two notations, of which one is unsigned", "name,Lat DM,Lon DM,Lat DD,Lon DD\nPond,45 30.0,122 36.0,45.5,-122.6"],
  ["hemispheres as headings", "name,North,West\nPond,45.5,122.6"],
  ["one position column", `name,Coordinates\nPond,"45.5, -122.6"`],
  ["a longitude-first position column", `name,Lon/Lat\nPond,"-122.6, 45.5"`],
  ["map links", `Title,Note,URL\nPond,,"https://www.google.com/maps/search/45.5,-122.6"`],
  ["WKT points", `WKT,name\n"POINT (-122.6 45.5)",Pond`],
  ["WKT multipoints of one point", `WKT,name\n"MULTIPOINT Z ((-122.6 45.5 0))",Pond`],
  ["hemisphere columns without headings", "name,Latitude,,Longitude,\nPond,45.5,N,122.6,W"],
  ["a direction column after each angle", "name,Lat,Dir,Lon,Dir\nPond,45.5,N,122.6,W"],
  ["a direction column for each axis", "name,Lat,Lat dir,Lon,Lon dir\nPond,45.5,N,122.6,W"],
  ["an unrelated direction column", "name,Lat,Lon,Direction\nPond,45.5,-122.6,E"],
  ["headings merged over four cells", "name,Latitude,,,,Longitude,,,\nPond,45,30,0,N,122,36,0,W"],
  ["dashes between the components", "name,Lat (N),Lon (W)\nPond,45-30.000,122-36-00"],
  ["a county name before a reef", "County name,Reef,lat,lon\nClark,Pond,45.5,-122.6"],
])("reads a file with %s", async (_description, text) => {
  expect(await parseContent(text)).toMatchObject({ waypoints: [POND], skippedWaypoints: [] });
});

test.each([
  ["Lon (W)", "122.6", -122.6],
  ["Longitude °W", "122.6", -122.6],
  ["West longitude", "122.6", -122.6],
  ["lon_w", "-122.6", -122.6],
  ["Lon (W)", "6.2 E", 6.2],
  ["Lon (E)", "-122.6", -122.6],
  ["Lon (E/W)", "6.2", 6.2],
  ["Lon (west is negative)", "6.2", 6.2],
  ["Lon (-W)", "6.2", 6.2],
])("reads the heading %j and the cell %j as %d", async (heading, cell, expectedLon) => {
  expect((await parseContent(`lat,${heading}\n1,${cell}`)).waypoints[0].lon).toBe(expectedLon);
});

test.each([
  ["Lat (S)", -33.5],
  ["Lat (D M S)", 33.5],
  ["Lat (dd mm ss.s)", 33.5],
])("reads 33 30 00 under the heading %j as %d", async (heading, expectedLat) => {
  expect((await parseContent(`${heading},lon\n33 30 00,1`)).waypoints[0].lat).toBe(expectedLat);
});

test("lists the indexes of unsigned angles", async () => {
  const { unsignedIndexes } = await parseContent("lat,lon\n45.5,-122.6\n45.5N,122.6\n-45.5,122.6E");

  expect(unsignedIndexes).toEqual({ lat: [0], lon: [1] });
});

test("reads a second table by its own header", async () => {
  const { waypoints } = await parseContent("name,lat,lon\nA,1,2\n\nname,lon,lat\nB,2,1");

  expect(waypoints[1]).toEqual({ name: "B", lat: 1, lon: 2 });
});

test("does not take a row with only hemispheres for a header", async () => {
  const { waypoints } = await parseContent("name,lat,N/S,lon,E/W\nRamp,,N,,W\nPond,45.5,N,122.6,W");

  expect(waypoints).toEqual([POND]);
});

test("reads quoted line breaks across chunks", async () => {
  const rowText = `Pond,45.5,-122.6,"${"a\n".repeat(150)}"\r\n`;

  expect((await parseContent(`name,lat,lon,notes\n${rowText.repeat(2000)}`)).waypoints).toEqual(Array(2000).fill(POND));
});

test.each([
  ["Ramp,,-122.6", "coordinatesMissing"],
  ["Ramp,unknown,-122.6", "coordinatesUnreadable"],
  ["Ramp,-122.6,45.5", "coordinatesOutOfRange"],
  ["Ramp,45,5,-122,6", "tooManyCells"],
])("skips the row %j as %s", async (rowText, errorCode) => {
  expect((await parseContent(`name,lat,lon\n${rowText}`)).skippedWaypoints).toEqual([{ name: "Ramp", errorCode }]);
});

test.each(["Total", "Grand total:", "Average"])("skips a row labelled %j", async (label) => {
  const { skippedWaypoints } = await parseContent(`name,lat,lon\nPond,45.5,-122.6\n${label},1,1`);

  expect(skippedWaypoints).toEqual([{ name: label, errorCode: "summaryRow" }]);
});

test.each([
  ["geometry in an unknown notation", "columnsMissing", `name,geometry\nOak,"c(-89.5456, 44.5123)"`],
  ["no header", "columnsMissing", "Pond,45.5,-122.6"],
  ["X and Y headings", "columnsMissing", "name,x,y\nPond,45.5,6.2"],
  ["no longitude column", "columnsMissing", "name,lat,depth\nPond,45.5,12"],
  ["addresses", "columnsMissing", "name,location\nPond,1 Main St"],
  ["two positions", "columnsAmbiguous", "Start lat,Start lon,End lat,End lon\n1,2,3,4"],
  ["two position columns", "columnsAmbiguous", "Position 1;Position 2\n1.5, 2.5;3.5, 4.5"],
  ["only a header", "noWaypoints", "name,lat,lon\n"],
])("rejects a file with %s as %s", async (_description, errorCode, text) => {
  expect((await parseContent(text)).errorCode).toBe(errorCode);
});

test("returns the row number of an unclosed quote", async () => {
  const result = await parseContent(`name,lat,lon\nA,1,2\n"B,1,2\nC,1,2`);

  expect(result).toEqual({ ok: false, errorCode: "quoteMalformed", rowNumber: 3 });
});

test("reads any list of waypoints in any dialect", async () => {
  const dialectArbitrary = fc.record({
    headings: fc.shuffledSubarray(["name", "lat", "lon"], { minLength: 3 }),
    delimiter: fc.constantFrom(",", ";", "\t"),
    decimalMark: fc.constantFrom(".", ","),
    lineEnding: fc.constantFrom("\n", "\r\n", "\n\n"),
  });
  await fc.assert(
    fc.asyncProperty(
      waypointListArbitrary,
      dialectArbitrary,
      async (waypoints, { headings, delimiter, decimalMark, lineEnding }) => {
        const formatCell = (value) =>
          typeof value === "number" ? String(value).replace(".", decimalMark) : value.replaceAll('"', '""');
        const rows = waypoints.map((waypoint) => headings.map((heading) => `"${formatCell(waypoint[heading])}"`));
        const text = [headings, ...rows].map((cells) => cells.join(delimiter)).join(lineEnding);

        expect((await parseContent(text)).waypoints).toEqual(waypoints);
      },
    ),
    { seed: 17 },
  );
});
