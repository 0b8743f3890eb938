import { screen } from "@testing-library/react-native";

import { ANNECY, createLocation, RIVER } from "@dev/sampleData";
import { advanceTime, launchApp, restartApp, setConnected } from "@tests/support/launchApp";
import { enterFields, getDayHeader, launchEditor, selectMenuItem } from "@tests/support/locationActions";
import { enterText, openTab, pressButton, pressControl } from "@tests/support/userActions";

const OFFSHORE = createLocation({ id: "reef", name: "Reef", lat: 27.7, lon: -83.2, timeZone: "Etc/GMT+6" });
const IMPORTED = createLocation({ id: "oak", name: "Oak", lat: 44.5, lon: -89.5, needsTimeZoneRefresh: true });

function disconnect({ connectivity }) {
  connectivity.setState(false);
}

async function openEditor(location) {
  await openTab("Locations");
  await selectMenuItem(location.name, "Edit");
}

async function chooseTimeZone(query, name) {
  await pressButton(/^Time zone, /);
  await enterText("Filter by name", query);
  await pressControl("radio", name);
}

test.each([
  ["stored", OFFSHORE],
  ["fetched", { ...OFFSHORE, needsTimeZoneRefresh: true }],
])("a %s nautical zone yields to a device in New York", async (_, location) => {
  await launchApp({
    now: "2027-06-15T16:00:00Z",
    locations: [location],
    prepare: ({ localization }) => (localization.timeZone = "America/New_York"),
  });

  expect(getDayHeader()).toHaveAccessibleName(/· EDT, change place/);
  expect(screen.getByLabelText("Sunrise: 6:37 AM")).toBeOnTheScreen();
});

test("an offline move of 11 m keeps the zone", async () => {
  const services = await launchApp({ locations: [ANNECY] });
  await setConnected(services, false);
  await openEditor(ANNECY);

  await enterText("Latitude", "45.8501");
  await pressButton("Save");

  expect(getDayHeader()).toHaveAccessibleName(/45.8501° N.* · CEST, change place/);
});

test("the Locations row labels a location that uses the device's zone", async () => {
  await launchApp({ locations: [RIVER, IMPORTED], prepare: disconnect });

  await openTab("Locations");

  expect(screen.getByRole("button", { name: "Oak" })).toHaveTextContent(/Times in CDT \(phone’s time zone\)/);
});

test("times follow a change of the device's zone within a minute", async () => {
  const services = await launchApp({ locations: [IMPORTED], prepare: disconnect });

  services.localization.timeZone = "America/Denver";
  await advanceTime(60_000);

  expect(getDayHeader()).toHaveAccessibleName(/MDT \(phone’s time zone\)/);
});

describe("the editor's time zone", () => {
  test("defaults to Automatic", async () => {
    await launchEditor();

    expect(screen.getByRole("button", { name: "Time zone, Automatic" })).toBeOnTheScreen();
  });

  test("overrides the provider's zone across a restart", async () => {
    const services = await launchEditor();
    await enterFields({ Name: "River", Latitude: "45.5", Longitude: "-122.6" });

    await chooseTimeZone("new york", /^New York/);
    await pressButton("Save");
    await restartApp(services);

    expect(getDayHeader()).toHaveAccessibleName(/· EDT, change place/);
  });

  test("returns to the provider's zone with Automatic", async () => {
    await launchApp({ locations: [{ ...RIVER, chosenTimeZone: "America/New_York" }], prepare: disconnect });
    await openEditor(RIVER);

    await chooseTimeZone("auto", /^Automatic/);
    await pressButton("Save");

    expect(getDayHeader()).toHaveAccessibleName(/· PDT, change place/);
  });
});
