import { screen } from "@testing-library/react-native";

import { ANNECY, RIVER } from "@dev/sampleData";
import { launchApp } from "@tests/support/launchApp";
import { openTab, pressButton } from "@tests/support/userActions";

test.each(["Day", "Week"])("choosing a location from the %s header returns to that tab", async (tabName) => {
  await launchApp({ locations: [RIVER, ANNECY] });
  await openTab(tabName);

  await pressButton(/change place$/);
  await pressButton(ANNECY.name);

  expect(screen.getByLabelText(`${tabName} tab`)).toBeSelected();
});

test("a later visit to the Locations tab opens Day", async () => {
  await launchApp({ locations: [RIVER, ANNECY] });
  await openTab("Week");
  await pressButton(/change place$/);
  await openTab("Settings");

  await openTab("Locations");
  await pressButton(ANNECY.name);

  expect(screen.getByLabelText("Day tab")).toBeSelected();
});
