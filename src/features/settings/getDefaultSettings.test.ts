import { getDefaultSettings } from "./getDefaultSettings";

const UNREPORTED_PREFERENCES = {
  measurementSystem: null,
  temperatureUnit: null,
  uses24HourClock: null,
  firstWeekday: null,
};

test.each([
  [{ measurementSystem: "us" }, { tempUnit: "F", windUnit: "mph", pressureUnit: "inHg", clock: "12", weekStart: 0 }],
  [{ measurementSystem: "uk" }, { tempUnit: "C", windUnit: "mph", pressureUnit: "hPa" }],
  [{ measurementSystem: "us" }, { lengthUnit: "imperial" }],
  [{ measurementSystem: "metric" }, { lengthUnit: "metric" }],
  [{}, { tempUnit: "C", windUnit: "kmh", pressureUnit: "hPa", clock: "24", weekStart: 1 }],
  [
    { measurementSystem: "us", temperatureUnit: "celsius" },
    { tempUnit: "C", windUnit: "mph" },
  ],
  [
    { uses24HourClock: false, firstWeekday: 6 },
    { clock: "12", weekStart: 6 },
  ],
])("the preferences %j give %j", (preferences, expected) => {
  expect(getDefaultSettings({ ...UNREPORTED_PREFERENCES, ...preferences })).toMatchObject(expected);
});
