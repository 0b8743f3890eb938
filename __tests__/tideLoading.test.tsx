import { screen } from "@testing-library/react-native";

import { JUNEAU } from "@dev/sampleTideLocations";
import { launchApp } from "@tests/support/launchApp";

const mockIsDayRendered = jest.fn(() => screen.queryByRole("button", { name: "Next day" }) !== null);

// Every prediction starts with a station, so this table is always the first tide data to be evaluated.
jest.mock("@/features/tides/data/stationTable.generated", () => {
  mockIsDayRendered();
  return jest.requireActual("@/features/tides/data/stationTable.generated");
});

test("the station table is evaluated after the first render of the Day view", async () => {
  await launchApp({ locations: [JUNEAU] });

  expect(mockIsDayRendered).toHaveNthReturnedWith(1, true);
});
