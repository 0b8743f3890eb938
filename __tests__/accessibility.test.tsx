import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { RIVER } from "@dev/sampleData";
import { launchApp } from "@tests/support/launchApp";
import { launchEditor, selectMenuItem } from "@tests/support/locationActions";
import { enterText, openTab } from "@tests/support/userActions";

test("a field error is announced", async () => {
  await launchEditor();

  await enterText("Latitude", "91");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expect.stringMatching(/^Latitude .*90/));
});

test("a dialog hides the screen behind it from screen readers", async () => {
  await launchApp({ locations: [RIVER] });
  await openTab("Locations");

  await selectMenuItem("River", "Delete");

  expect(screen.queryByLabelText("Day tab")).toBeNull();
});
