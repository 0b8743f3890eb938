import { describeWeatherCode } from "./describeWeatherCode";

const PROVIDER_CODES = [
  0, 1, 2, 3, 45, 48, 51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 71, 73, 75, 77, 80, 81, 82, 85, 86, 95, 96, 97, 99,
];

test("describes every code that Open-Meteo uses", () => {
  expect(PROVIDER_CODES.filter((code) => describeWeatherCode(code).category === "unknown")).toEqual([]);
});

test.each([null, 4, 100])("describes the code %p with a dash", (code) => {
  expect(describeWeatherCode(code)).toEqual({ label: "—", category: "unknown" });
});
