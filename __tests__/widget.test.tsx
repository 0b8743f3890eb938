import { act, screen, within } from "@testing-library/react-native";

import { ANNECY, createLocation, RIVER } from "@dev/sampleData";
import { advanceTime, launchApp, restartApp, resumeApp, waitForSynchronization } from "@tests/support/launchApp";
import { selectMenuItem } from "@tests/support/locationActions";
import { enterText, openTab, pressButton, pressControl } from "@tests/support/userActions";

async function launchAndPublish(options) {
  const services = await launchApp(options);
  await waitForSynchronization();
  return services;
}

async function emitUrl(services, url) {
  act(() => services.links.emitUrl(url));
  await waitForSynchronization();
}

async function openWidgetScreen() {
  await openTab("Settings");
  await pressButton(/^Widget,/);
}

async function openLocationDialog() {
  await openWidgetScreen();
  await pressButton(/^Widget place/);
}

function expectDayView(locationName) {
  expect(screen.getByLabelText("Day tab")).toBeSelected();
  expect(screen.getByText(locationName)).toBeOnTheScreen();
  expect(screen.getByText("Sun, Oct 17, 2027")).toBeOnTheScreen();
}

describe("publishing", () => {
  test("acceptance check 11: publishes the next period and its countdown", async () => {
    const { widgetPublisher } = await launchAndPublish({ locations: [RIVER] });

    expect(widgetPublisher.entries[0]).toMatchObject({
      day: { locationName: "River" },
      nextPeriod: { label: "MINOR STARTS IN", timeText: "9:40a–10:40a" },
      countdownEndMs: Date.parse("2027-10-17T09:40:00-07:00"),
    });
  });

  test("draws the first screen before it publishes", async () => {
    const { widgetPublisher } = await launchApp({ locations: [RIVER] });

    expectDayView("River");
    expect(widgetPublisher.publishCount).toBe(0);
  });

  test("publishes a message when no location exists", async () => {
    const { widgetPublisher } = await launchAndPublish();

    expect(widgetPublisher.entries).toMatchObject([{ message: "Add a place" }]);
  });

  test("keeps the previous timeline when the locations fail to load", async () => {
    const services = await launchAndPublish({ locations: [RIVER] });

    services.storage.failsReads = true;
    await restartApp(services);
    await waitForSynchronization();

    expect(services.widgetPublisher.entries[0].day.locationName).toBe("River");
  });

  test("publishes a timeline from the new time on resume", async () => {
    const services = await launchAndPublish({ locations: [RIVER] });

    await resumeApp(services, "2027-11-10T20:00:00Z");
    await waitForSynchronization();

    expect(services.widgetPublisher.entries[0].day.dateText).toBe("WED, NOV 10");
  });

  test("publishes again when the clock setting changes", async () => {
    const { widgetPublisher } = await launchAndPublish({ locations: [RIVER] });

    await openTab("Settings");
    await pressControl("radio", /^24/);
    await waitForSynchronization();

    expect(widgetPublisher.entries[0].day.sunText).toBe("07:29–18:21");
  });

  test("does not publish again when an unrelated setting changes", async () => {
    const { widgetPublisher } = await launchAndPublish({ locations: [RIVER] });

    await openTab("Settings");
    await pressControl("radio", /^Light/);
    await waitForSynchronization();

    expect(widgetPublisher.publishCount).toBe(1);
  });

  test("publishes again when the location's zone changes", async () => {
    const services = await launchAndPublish({
      locations: [{ ...RIVER, needsTimeZoneRefresh: true }],
      prepare: ({ connectivity }) => connectivity.setState(false),
    });

    services.localization.timeZone = "America/Denver";
    await resumeApp(services);
    await waitForSynchronization();

    expect(services.widgetPublisher.entries[0].day.sunText).toBe("8:29a–7:21p");
  });

  test("falls back to the active location when widgetLocationId names a deleted location", async () => {
    const { widgetPublisher } = await launchAndPublish({
      locations: [RIVER],
      settings: { widgetLocationId: ANNECY.id },
    });

    expect(widgetPublisher.entries[0].day.locationName).toBe("River");
  });

  test("shows a message when publishing fails", async () => {
    const { widgetPublisher } = await launchApp({ locations: [RIVER] });

    widgetPublisher.failsPublishing = true;
    await waitForSynchronization();

    expect(screen.getByText(/Couldn’t update the widget/)).toBeOnTheScreen();
  });
});

describe("links", () => {
  const PINNED_SETUP = { locations: [RIVER, ANNECY], settings: { widgetLocationId: ANNECY.id } };

  test("acceptance check 11: a tap opens today's Day view for the widget's location on a warm start", async () => {
    const services = await launchAndPublish(PINNED_SETUP);
    await pressButton("Next day");
    await openTab("Settings");

    await emitUrl(services, services.widgetPublisher.entries[0].url);

    expectDayView(ANNECY.name);
  });

  test("acceptance check 11: a tap opens today's Day view for the widget's location on a cold start", async () => {
    const services = await launchAndPublish(PINNED_SETUP);

    services.links.initialUrl = services.widgetPublisher.entries[0].url;
    await restartApp(services);

    expectDayView(ANNECY.name);
  });

  test.each(["moonwake://day", "moonwake://day?locationId=unknown", "moonwake://day?locationId=%&date=2027-02-30"])(
    "%s opens the Day view for the active location",
    async (url) => {
      const services = await launchAndPublish(PINNED_SETUP);
      await openTab("Settings");

      await emitUrl(services, url);

      expectDayView("River");
    },
  );
});

describe("settings", () => {
  test("previews the widget with the current countdown", async () => {
    await launchApp({ locations: [RIVER] });

    await openWidgetScreen();

    expect(within(screen.getByLabelText(/^Widget preview/)).getByText("38:00")).toBeOnTheScreen();
  });

  test("previews the shooting hours", async () => {
    await launchApp({ locations: [{ ...RIVER, shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 20 } }] });

    await openWidgetScreen();

    expect(within(screen.getByLabelText(/^Widget preview/)).getByText("7:00a–6:41p")).toBeOnTheScreen();
  });

  test("the small preview omits the date's column", async () => {
    await launchApp({ locations: [RIVER] });
    await openWidgetScreen();

    await pressControl("tab", "Small");

    expect(screen.queryByText("SUN, OCT 17")).toBeNull();
  });

  test("offers the system page while the exact alarm permission is missing", async () => {
    const { exactAlarms } = await launchApp({ locations: [RIVER] });
    exactAlarms.isGranted = false;
    await openWidgetScreen();

    await pressButton("Allow alarms");

    expect(exactAlarms.openSettingsCount).toBe(1);
  });

  test("publishes the chosen location", async () => {
    const { widgetPublisher } = await launchAndPublish({ locations: [RIVER, ANNECY] });
    await openLocationDialog();

    await pressControl("radio", /^Lac d’Annecy/);
    await waitForSynchronization();

    expect(widgetPublisher.entries[0].day.locationName).toBe(ANNECY.name);
  });

  test("returns to following the active location", async () => {
    const { widgetPublisher } = await launchAndPublish({
      locations: [RIVER, ANNECY],
      settings: { widgetLocationId: ANNECY.id },
    });
    await openLocationDialog();

    await pressControl("radio", /^Active place/);
    await waitForSynchronization();

    expect(widgetPublisher.entries[0].day.locationName).toBe("River");
  });

  test("finds the last of 1,000 locations by name", async () => {
    const locations = Array.from({ length: 1000 }, (_, index) =>
      createLocation({ id: `id-${index}`, name: `Pond ${index}` }),
    );
    await launchApp({ locations });
    await openLocationDialog();

    await enterText("Filter by name", "999");

    expect(screen.getByRole("radio", { name: /^Pond/ })).toHaveAccessibleName(/^Pond 999/);
  });
});

test("deleting the widget's location in the list publishes the active location", async () => {
  const services = await launchApp({ locations: [RIVER, ANNECY], settings: { widgetLocationId: ANNECY.id } });
  await openTab("Locations");
  await selectMenuItem(ANNECY.name, "Delete");

  await pressButton("Delete");
  await advanceTime(1000);

  expect(services.widgetPublisher.entries[0].day.locationName).toBe("River");
});
