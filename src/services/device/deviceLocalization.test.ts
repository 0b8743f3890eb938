import { getLocales } from "expo-localization";

import { deviceLocalization } from "./deviceLocalization";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(), getCalendars: () => [{ firstWeekday: 1 }] }));

test.each([
  ["en-US", "US", "monthFirst"],
  ["en-CA", "CA", "monthFirst"],
  ["en", null, "monthFirst"],
  ["en-NZ", "NZ", "dayFirst"],
  ["en-GB", "GB", "dayFirst"],
  ["de-DE", "DE", "dayFirst"],
  ["en-US", "GB", "dayFirst"],
])("the language %s in the region %s has the date order %s", (languageTag, regionCode, expectedOrder) => {
  getLocales.mockReturnValue([{ languageTag, languageCode: languageTag.slice(0, 2), regionCode }]);

  expect(deviceLocalization.getPreferences().dateOrder).toBe(expectedOrder);
});
