import { screen } from "@testing-library/react-native";

import { RIVER } from "../dev/sampleData";
import { launchApp, restartApp } from "./support/launchApp";
import { openTab, pressControl } from "./support/userActions";

test("the coordinate format applies to the Day header at once", async () => {
  await launchApp({ locations: [RIVER] });

  await openTab("Settings");
  await pressControl("radio", "Degrees, minutes and seconds");
  await openTab("Day");

  expect(screen.getByText(/45°30/)).toBeOnTheScreen();
});

test("a setting persists across a restart", async () => {
  const services = await launchApp({ locations: [RIVER] });
  await openTab("Settings");
  await pressControl("radio", "Celsius");

  await restartApp(services);
  await openTab("Settings");

  expect(screen.getByRole("radio", { name: "Celsius" })).toBeChecked();
});
