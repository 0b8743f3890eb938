import { parse } from "csv-parse/sync";

import { RIVER } from "@dev/sampleData";
import { createTrip, createTrips, createWeather } from "@tests/support/logFixtures";

import { buildLogCsv } from "./buildLogCsv";

const UNITS = { tempUnit: "F", windUnit: "mph", pressureUnit: "inHg" };

async function exportRows(trips, includesCoordinates = false) {
  return parse(await buildLogCsv(trips, { units: UNITS, includesCoordinates }), { bom: true, columns: true });
}

test("writes an entry with its local time and computed conditions", async () => {
  expect(await exportRows([createTrip({ entries: [{ time: "08:30", count: 2 }] })])).toMatchObject([
    {
      Place: "River",
      Time: "2027-10-16 08:30",
      "Time zone": "PDT",
      Species: "Steelhead",
      Count: "2",
      Period: "Minor",
      Light: "Daylight",
      Moon: "Waning gibbous",
      Stars: "3",
    },
  ]);
});

test("writes weather as numbers in the user's units", async () => {
  expect(await exportRows([createTrip({ entries: [{ weather: createWeather("06:30") }] })])).toMatchObject([
    { "Temperature (°F)": "-4", "Wind (mph)": "10", "Wind from": "NW", "Pressure (inHg)": "30" },
  ]);
});

test("writes a row for a trip with no entries", async () => {
  expect(await exportRows([createTrip()])).toMatchObject([{ "Trip hours": "4.5", Species: "", Count: "0" }]);
});

test("writes the hours of a trip once", async () => {
  const rows = await exportRows([createTrip({ entries: [{}, {}] })]);

  expect(rows.map((row) => row["Trip hours"])).toEqual(["4.5", ""]);
});

test("numbers the trips consecutively across batches", async () => {
  const rows = await exportRows(createTrips(120));

  expect(rows.map((row) => row.Trip)).toEqual(Array.from({ length: 120 }, (_, index) => String(index + 1)));
});

test("has no coordinates by default", async () => {
  expect(JSON.stringify(await exportRows([createTrip()]))).not.toMatch(/45\.5|122\.6|Latitude/);
});

test("has coordinates on request", async () => {
  expect(await exportRows([createTrip()], true)).toMatchObject([{ Latitude: "45.5", Longitude: "-122.6" }]);
});

test("escapes a formula in every field that the user types", async () => {
  const trip = createTrip({
    location: { ...RIVER, name: "=A1" },
    note: "+A1",
    entries: [{ species: "@A1", note: "-A1" }],
  });

  expect(await exportRows([trip])).toMatchObject([
    { Place: "'=A1", "Trip note": "'+A1", Species: "'@A1", Note: "'-A1" },
  ]);
});
