import * as fc from "fast-check";

import { parseOpenMeteoForecast } from "./parseOpenMeteoForecast";

/** The two hourly rows lie on either side of the start of DST in Toronto. */
function buildBody({ current, hourly, daily, ...fields } = {}) {
  return {
    timezone: "America/Toronto",
    utc_offset_seconds: -18000,
    current: {
      temperature_2m: 11.4,
      weather_code: 3,
      wind_speed_10m: 9.7,
      wind_direction_10m: 240,
      wind_gusts_10m: 20.5,
      pressure_msl: 1016.2,
      is_day: 1,
      ...current,
    },
    hourly: {
      time: ["2026-03-08T01:00", "2026-03-08T12:00"],
      temperature_2m: [-2, 4],
      weather_code: [71, 2],
      wind_speed_10m: [12, 14],
      wind_direction_10m: [310, 320],
      precipitation_probability: [60, 5],
      pressure_msl: [1009.5, 1012],
      wind_gusts_10m: [25, 30],
      is_day: [0, 1],
      ...hourly,
    },
    daily: {
      time: ["2026-03-08"],
      temperature_2m_min: [-3],
      temperature_2m_max: [5],
      weather_code: [71],
      precipitation_probability_max: [60],
      wind_speed_10m_max: [18],
      wind_direction_10m_dominant: [315],
      ...daily,
    },
    ...fields,
  };
}

test("maps each variable to its snapshot field", () => {
  const { timeZone, current, hourly, daily } = parseOpenMeteoForecast(buildBody());

  expect(timeZone).toBe("America/Toronto");
  expect(current).toEqual({
    tempC: 11.4,
    code: 3,
    windKph: 9.7,
    windDirDeg: 240,
    gustKph: 20.5,
    pressureHpa: 1016.2,
    isDay: true,
  });
  expect(hourly[0]).toEqual({
    time: "2026-03-08T06:00:00.000Z",
    tempC: -2,
    code: 71,
    windKph: 12,
    windDirDeg: 310,
    gustKph: 25,
    pressureHpa: 1009.5,
    precipProb: 60,
    isDay: false,
  });
  expect(daily).toEqual([
    { date: "2026-03-08", minC: -3, maxC: 5, code: 71, precipProb: 60, windKph: 18, windDirDeg: 315 },
  ]);
});

test("applies utc_offset_seconds to a row after a DST transition", () => {
  expect(parseOpenMeteoForecast(buildBody()).hourly[1].time).toBe("2026-03-08T17:00:00.000Z");
});

test("applies an offset that is not a whole number of hours", () => {
  const body = buildBody({ timezone: "Asia/Kathmandu", utc_offset_seconds: 20700 });

  expect(parseOpenMeteoForecast(body).hourly[0].time).toBe("2026-03-07T19:15:00.000Z");
});

test("keeps a null value in any block", () => {
  const body = buildBody({
    current: { temperature_2m: null, weather_code: null, is_day: null },
    hourly: { weather_code: [null, 2], wind_speed_10m: [null, 0] },
    daily: { temperature_2m_max: [null] },
  });

  expect(parseOpenMeteoForecast(body)).toMatchObject({
    current: { tempC: null, code: null, isDay: null },
    hourly: [
      { code: null, windKph: null },
      { code: 2, windKph: 0 },
    ],
    daily: [{ maxC: null }],
  });
});

test("gives null for an optional variable that is absent", () => {
  const body = buildBody();
  delete body.daily.wind_speed_10m_max;

  expect(parseOpenMeteoForecast(body).daily[0].windKph).toBeNull();
});

test.each([
  ["an error body", { error: true, reason: "The service is overloaded" }],
  ["a missing offset", buildBody({ utc_offset_seconds: undefined })],
  ["a number as text", buildBody({ current: { temperature_2m: "11.4" } })],
  ["a series that is shorter than time", buildBody({ hourly: { temperature_2m: [1] } })],
  ["an invalid time", buildBody({ hourly: { time: ["2026-03-08T01:00", "noon"] } })],
  ["a date that does not exist", buildBody({ daily: { time: ["2026-02-30"] } })],
  ["a block without rows", buildBody({ hourly: { time: [] } })],
])("throws for %s", (_description, body) => {
  expect(() => parseOpenMeteoForecast(body)).toThrow();
});

test("accepts a JSON value in a series only if it is a number or null", () => {
  const property = fc.property(fc.jsonValue(), (value) => {
    const parseBody = () => parseOpenMeteoForecast(buildBody({ hourly: { temperature_2m: [value, 4] } }));

    if (value === null || typeof value === "number") expect(parseBody().hourly[0].tempC).toBe(value);
    else expect(parseBody).toThrow();
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
