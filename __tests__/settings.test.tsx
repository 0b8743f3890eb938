import { screen } from "@testing-library/react-native";

import { PALETTES } from "@/theme/palettes";
import { RIVER } from "@dev/sampleData";
import { launchApp, restartApp } from "@tests/support/launchApp";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";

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

test("the clock format applies to the Day view at once", async () => {
  await launchApp({ locations: [RIVER] });

  await openTab("Settings");
  await pressControl("radio", "24-hour");
  await openTab("Day");

  expect(screen.getByLabelText("Sunset: 18:21")).toBeOnTheScreen();
});

test("the theme applies at once", async () => {
  await launchApp({ locations: [RIVER] });
  await openTab("Settings");

  await pressControl("radio", "Red");

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({ color: PALETTES.red.textHighlight });
});

test("the defaults follow a metric locale", async () => {
  const preferences = {
    measurementSystem: "metric",
    temperatureUnit: "celsius",
    uses24HourClock: true,
    firstWeekday: 1,
  };
  await launchApp({ locations: [RIVER], prepare: ({ localization }) => Object.assign(localization, { preferences }) });

  await openTab("Settings");

  for (const name of ["Celsius", "km/h", "hPa", "Meters and kilometers", "24-hour"]) {
    expect(screen.getByRole("radio", { name })).toBeChecked();
  }
});

test("the week start defaults to the locale's first weekday", async () => {
  await launchApp({ locations: [RIVER], prepare: ({ localization }) => (localization.preferences.firstWeekday = 1) });

  await openTab("Settings");

  expect(screen.getByRole("button", { name: "Week starts on, Monday" })).toBeOnTheScreen();
});

test("the week start can be changed", async () => {
  await launchApp({ locations: [RIVER] });
  await openTab("Settings");

  await pressButton(/^Week starts on/);
  await pressControl("radio", "Friday");

  expect(screen.getByRole("button", { name: "Week starts on, Friday" })).toBeOnTheScreen();
});

test("dates follow the locale's order of day and month", async () => {
  await launchApp({
    locations: [RIVER],
    prepare: ({ localization }) => (localization.preferences.dateOrder = "dayFirst"),
  });

  expect(screen.getByText("Sun, 17 Oct 2027")).toBeOnTheScreen();
});

describe("About", () => {
  async function launchOnAbout() {
    const services = await launchApp({ locations: [RIVER] });
    await openTab("Settings");
    await pressButton(/^About Moonwake/);
    return services;
  }

  test("shows the app version", async () => {
    const services = await launchOnAbout();

    expect(screen.getByText(`Version ${services.appVersion}`)).toBeOnTheScreen();
  });

  test("opens a credited provider's page", async () => {
    const services = await launchOnAbout();

    await pressControl("link", /OpenStreetMap/);

    expect(services.links.openedUrls).toEqual(["https://www.openstreetmap.org/copyright"]);
  });
});
