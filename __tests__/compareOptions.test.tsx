import { screen } from "@testing-library/react-native";

import { ANNECY, RIVER } from "@dev/sampleData";
import { getComparedNames, openCompare, showCompare } from "@tests/support/compareActions";
import { launchApp, restartApp } from "@tests/support/launchApp";
import { selectMenuItem } from "@tests/support/locationActions";
import { enterText, openTab, pressButton, pressControl } from "@tests/support/userActions";
import { buildLocationNorthOfRiver } from "@tests/support/weatherFixtures";

const LOCATIONS = [RIVER, ANNECY, buildLocationNorthOfRiver(30), buildLocationNorthOfRiver(1)];

async function openOptions(options) {
  const services = await openCompare({ locations: LOCATIONS, ...options });
  await pressButton("Compare options");
  return services;
}

test("compares the active location and its neighbours by default", async () => {
  await openCompare({ locations: LOCATIONS });

  expect(getComparedNames()).toEqual(["River", "North 30", "North 1"]);
});

test.each([
  ["Comparing 3 of 4 places", LOCATIONS],
  ["Comparing 1 place", [RIVER]],
])("renders %j", async (expectedText, locations) => {
  await openCompare({ locations });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the chosen locations persist across a restart", async () => {
  const services = await openOptions();

  await pressControl("checkbox", /^Lac d’Annecy/);
  await pressControl("checkbox", /^North 30/);
  await restartApp(services);
  await showCompare();

  expect(getComparedNames()).toEqual(["River", "Lac d’Annecy", "North 1"]);
});

test("Nearby places restores the default locations", async () => {
  await openOptions({ settings: { comparedLocationIds: [ANNECY.id] } });

  await pressControl("switch", "Nearby places");
  await pressButton("Back");

  expect(getComparedNames()).toEqual(["River", "North 30", "North 1"]);
});

test("a lowered wind limit applies after a restart", async () => {
  const services = await openOptions({ getConditions: () => ({ windKph: 35 }) });

  await pressButton("Lower the wind limit to 20 mph");
  await restartApp(services);
  await showCompare();

  expect(screen.getAllByText("Too windy")).toHaveLength(6);
});

test("rejects the removal of the last location", async () => {
  await openOptions({ locations: [RIVER] });

  await pressControl("checkbox", /^River/);

  expect(screen.getByText("Compare needs at least one place.")).toBeOnTheScreen();
});

test("rejects a thirteenth location", async () => {
  const stands = Array.from({ length: 12 }, (_, index) => buildLocationNorthOfRiver(index / 10));
  await openOptions({ locations: [...stands, ANNECY] });
  await enterText("Filter by name", "annecy");

  await pressControl("checkbox", /^Lac d’Annecy/);

  expect(screen.getByText("You can compare up to 12 places. Uncheck one first.")).toBeOnTheScreen();
});

test("renders the empty state after the last location is deleted", async () => {
  await launchApp({ locations: [RIVER] });
  await openTab("Locations");
  await selectMenuItem("River", "Delete");
  await pressButton("Delete");

  await showCompare();

  expect(screen.getByText("No places to compare")).toBeOnTheScreen();
});

describe("after a window was opened", () => {
  test.each([
    ["the tab bar", "Compare", () => openTab("Locations")],
    ["the location header", "List", () => pressButton(/change place$/)],
  ])("%s opens the %s view", async (_, expectedView, openLocations) => {
    await openCompare();
    await pressButton(/^Best in the next 7 days/);

    await openLocations();

    expect(screen.getByRole("tab", { name: expectedView })).toBeSelected();
  });
});
