import { screen } from "@testing-library/react-native";

import { launchApp, restartApp, resumeApp } from "@tests/support/launchApp";
import { enterFields, getDayHeader, launchEditor } from "@tests/support/locationActions";
import { pressButton } from "@tests/support/userActions";

test("acceptance check 1: a fresh install offers GPS and Add place, and shows no data", async () => {
  await launchApp();

  expect(screen.getByText("Add a place or use GPS")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Use GPS" })).toBeEnabled();
  expect(screen.getByRole("button", { name: "Add place" })).toBeEnabled();
  expect(screen.queryByText(/\d/)).toBeNull();
});

test("acceptance check 2: decimal coordinates open the Day view with times in their own zone", async () => {
  await launchEditor({ prepare: ({ localization }) => (localization.getTimeZone = () => "Asia/Tokyo") });

  await enterFields({ Latitude: "45.5", Longitude: "−122.6", Name: "River" });
  await pressButton("Save");

  expect(getDayHeader()).toHaveAccessibleName(/^River, 45.5000° N, 122.6000° W · PDT/);
  expect(screen.getByLabelText("Sunrise: 7:29 AM")).toBeOnTheScreen();
  expect(screen.getByLabelText("Moonrise: 7:06 PM")).toBeOnTheScreen();
});

test("the first location is active after a restart", async () => {
  const services = await launchEditor();
  await enterFields({ Latitude: "45.5", Longitude: "-122.6", Name: "River" });
  await pressButton("Save");

  await restartApp(services);

  expect(getDayHeader()).toHaveAccessibleName(/^River/);
});

test("neither launch nor resume uses the GPS before a tap", async () => {
  const services = await launchApp({ prepare: ({ gps }) => jest.spyOn(gps, "watchPosition") });

  await resumeApp(services);

  expect(services.gps.permissionRequestCount).toBe(0);
  expect(services.gps.watchPosition).not.toHaveBeenCalled();
});

test("Use GPS opens the Day view at the current location", async () => {
  await launchApp();

  await pressButton("Use GPS");

  expect(getDayHeader()).toHaveAccessibleName(/^Current location, 45.5012° N, 122.6034° W/);
});

test.each(["Settings", "About"])("%s opens from the welcome screen", async (title) => {
  await launchApp();

  await pressButton(title);

  expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen();
});

describe("with the permission denied", () => {
  let services;

  beforeEach(async () => {
    services = await launchApp({ prepare: ({ gps }) => (gps.behavior = "permissionDenied") });
    await pressButton("Use GPS");
  });

  test("Import or restore stays available", () => {
    expect(screen.getByRole("button", { name: "Import or restore" })).toBeEnabled();
  });

  test("Manual entry opens the coordinate fields", async () => {
    await pressButton("Manual entry");

    expect(screen.getByLabelText("Latitude")).toBeOnTheScreen();
  });

  test("granting it in the system settings opens the Day view on resume", async () => {
    services.gps.behavior = "fix";

    await resumeApp(services);

    expect(getDayHeader()).toHaveAccessibleName(/^Current location/);
  });
});
