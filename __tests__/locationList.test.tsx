import { screen, within } from "@testing-library/react-native";

import { createNumberedLocations } from "@dev/createNumberedLocations";
import { ANNECY, RIVER, TROMSO } from "@dev/sampleData";
import { advanceTime, launchApp } from "@tests/support/launchApp";
import { addLocation, getDayHeader, readStoredLocations, selectMenuItem } from "@tests/support/locationActions";
import { enterText, openTab, pressButton } from "@tests/support/userActions";

async function launchList(locations, now) {
  const services = await launchApp({ locations, now });
  await openTab("Locations");
  return services;
}

function getRow(name) {
  return screen.getByRole("button", { name });
}

test("a row shows today's activity index and the next period", async () => {
  await launchList([RIVER, ANNECY]);

  expect(within(getRow("River")).getByLabelText("3 of 5 stars")).toBeOnTheScreen();
  expect(getRow("River")).toHaveTextContent(/Minor in 38 min/);
});

test("a row shows the remaining time of a period in progress", async () => {
  await launchList([RIVER], "2027-10-17T17:00:00Z");

  expect(getRow("River")).toHaveTextContent(/Minor now, 40 min left/);
});

test("pressing a row opens its Day view", async () => {
  await launchList([RIVER, ANNECY]);

  await pressButton(ANNECY.name);

  expect(getDayHeader()).toHaveAccessibleName(/^Lac d’Annecy/);
});

test("Set active marks the row", async () => {
  await launchList([RIVER, ANNECY]);

  await selectMenuItem(ANNECY.name, "Set active");

  expect(getRow(ANNECY.name)).toHaveTextContent(/Active/);
});

describe("renaming", () => {
  test("changes only the name", async () => {
    const services = await launchList([RIVER]);

    await selectMenuItem("River", "Rename");
    await enterText("Name", " Bend ");
    await pressButton("Save");

    expect(getRow("Bend")).toBeOnTheScreen();
    expect(await readStoredLocations(services)).toEqual([{ ...RIVER, name: "Bend", updatedAt: expect.any(String) }]);
  });

  test("keeps the typed name after a failed write", async () => {
    const services = await launchList([RIVER]);
    services.storage.shouldFailWrite = () => true;

    await selectMenuItem("River", "Rename");
    await enterText("Name", "Bend");
    await pressButton("Save");

    expect(screen.getByText(/Couldn’t save the name/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Bend");
  });
});

describe("deleting", () => {
  test("acceptance check 12: deleting the active location activates the other", async () => {
    await launchList([RIVER, ANNECY]);

    await selectMenuItem("River", "Delete");
    await pressButton("Delete");

    expect(screen.queryByText("River")).toBeNull();
    await openTab("Day");
    expect(getDayHeader()).toHaveAccessibleName(/^Lac d’Annecy/);
  });

  test.each([
    ["the next location", ANNECY, /^Tromsø/],
    ["the first location after the last one", TROMSO, /^River/],
  ])("the active location activates %s", async (_description, activeLocation, expectedName) => {
    await launchApp({ locations: [RIVER, ANNECY, TROMSO], settings: { activeLocationId: activeLocation.id } });
    await openTab("Locations");

    await selectMenuItem(activeLocation.name, "Delete");
    await pressButton("Delete");

    await openTab("Day");
    expect(getDayHeader()).toHaveAccessibleName(expectedName);
  });

  test("a confirmation blocks taps for the duration of a double tap", async () => {
    await launchList([RIVER, ANNECY]);
    await selectMenuItem("River", "Delete");

    await pressButton("Delete");

    expect(screen.getByTestId("tapShield")).toBeOnTheScreen();
    await advanceTime(400);
    expect(screen.queryByTestId("tapShield")).toBeNull();
  });

  test("the last location shows the empty state", async () => {
    await launchList([RIVER]);

    await selectMenuItem("River", "Delete");
    await pressButton("Delete");

    expect(screen.getByText("Add a place or use GPS")).toBeOnTheScreen();
  });

  test("Cancel keeps the location", async () => {
    const services = await launchList([RIVER]);

    await selectMenuItem("River", "Delete");
    await pressButton("Cancel");

    expect(await readStoredLocations(services)).toHaveLength(1);
  });

  test("a failed write keeps the row and shows an error", async () => {
    const services = await launchList([RIVER]);
    services.storage.shouldFailWrite = () => true;

    await selectMenuItem("River", "Delete");
    await pressButton("Delete");

    expect(screen.getByText("Couldn’t delete “River”. Try again.")).toBeOnTheScreen();
    expect(getRow("River")).toBeOnTheScreen();
  });
});

describe("with 1,000 locations", () => {
  beforeEach(() => launchList(createNumberedLocations(1000)));

  test("only the first rows are mounted", () => {
    expect(screen.getAllByText(/^Waypoint/).length).toBeLessThan(20);
  });

  test("the filter finds a location near the end", async () => {
    await enterText("Filter by name", "999");

    expect(screen.getByText(/^Waypoint/)).toHaveTextContent("Waypoint 999");
  });

  test("the filter renders a notice when nothing matches", async () => {
    await enterText("Filter by name", "lake");

    expect(screen.getByText("No place has that name")).toBeOnTheScreen();
  });

  test("another location is rejected before any input", async () => {
    await pressButton("New place");

    expect(screen.getByText("You’ve reached the limit of 1,000 places")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Name")).toBeNull();
  });
});

test("adding a location clears the filter", async () => {
  await launchApp({ locations: createNumberedLocations(8) });
  await openTab("Locations");
  await enterText("Filter by name", "7");

  await addLocation({ name: "Pond", lat: 44, lon: -121 });
  await openTab("Locations");

  expect(screen.getByLabelText("Filter by name")).toHaveDisplayValue("");
});
