import { filterByName } from "@/utils/filterByName";
import { isKnownTimeZone } from "@/utils/timeZone";

import { listTimeZoneChoices } from "./listTimeZoneChoices";

const CHOICES = listTimeZoneChoices(undefined, "Asia/Tokyo");

test.each([
  ["Chicago", "America/Chicago"],
  ["central", "America/Chicago"],
  ["Central Standard Time", "America/Chicago"],
  ["cdt", "America/Chicago"],
  ["new york", "America/New_York"],
  ["America/New_York", "America/New_York"],
  ["pacific", "America/Los_Angeles"],
  ["São Paulo", "America/Sao_Paulo"],
  ["norway", "Europe/Oslo"],
  ["queensland", "Australia/Brisbane"],
  ["utc", "UTC"],
])("the first match for %j is %s", (query, expectedTimeZone) => {
  expect(filterByName(CHOICES, query)[0].value).toBe(expectedTimeZone);
});

test("starts with Automatic, the chosen zone and the device's zone", () => {
  const names = listTimeZoneChoices("Etc/GMT+6", "Asia/Calcutta").map(({ name }) => name);

  expect(names.slice(0, 3)).toEqual(["Automatic", "Etc/GMT+6", "Kolkata"]);
});

test("every choice after Automatic is a known zone", () => {
  expect(CHOICES.slice(1).filter(({ value }) => !isKnownTimeZone(value))).toEqual([]);
});
