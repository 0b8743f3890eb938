import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { DAY_MS, HOUR_MS } from "@/utils/durations";
import { ANNECY, TROMSO } from "@dev/sampleData";
import { CREEK, OAK_RIDGE, STANDS } from "@dev/sampleStands";
import { launchWithForecast } from "@tests/support/compareActions";
import { advanceTime, resumeApp } from "@tests/support/launchApp";
import { getLastPageCommand, sendPageMessage, showMap } from "@tests/support/mapActions";
import { openTab, pressButton } from "@tests/support/userActions";
import { countForecastRequests, restartOffline } from "@tests/support/weatherActions";

const TEN_AM_MS = Date.parse("2027-10-17T10:00:00-07:00");

/** The wind is from the southwest, except for a north wind at 10 AM today. */
function getShiftingWind(timestampMs) {
  return timestampMs === TEN_AM_MS ? { windDirDeg: 0 } : {};
}

async function openMap() {
  await openTab("Locations");
  await showMap();
}

async function launchMap(options) {
  const services = await launchWithForecast({ locations: STANDS, getConditions: getShiftingWind, ...options });
  await openMap();
  return services;
}

function getSlider() {
  return screen.getByRole("adjustable", { name: "Forecast hour" });
}

async function dragSliderToEnd() {
  fireEvent(getSlider(), "layout", { nativeEvent: { layout: { width: 356 } } });
  await advanceTime();
  act(() => fireGestureHandler(getByGestureTestId("hourSlider"), [{ x: 400 }, { x: 400 }, { x: 400 }]));
}

test("the card describes the wind and the scent direction", async () => {
  await launchMap();

  expect(screen.getByText("Good wind · SW 9 mph · scent goes NE")).toBeOnTheScreen();
});

test("the page receives the winds of the drawn markers at the selected hour", async () => {
  await launchMap();
  await sendPageMessage({ type: "markersDrawn", locationIds: [CREEK.id, OAK_RIDGE.id] });

  await pressButton("Next hour");

  expect(getLastPageCommand("setWinds").winds).toMatchObject([
    { locationId: CREEK.id, verdict: "wrong", downwindBearingDeg: 180 },
    { locationId: OAK_RIDGE.id, verdict: "good", downwindBearingDeg: 180 },
  ]);
});

describe("the slider", () => {
  test("marks each run of good-wind hours", async () => {
    await launchMap();

    expect(screen.getAllByTestId("goodWindRun")).toHaveLength(2);
  });

  test("responds to the increment accessibility action", async () => {
    await launchMap();

    fireEvent(getSlider(), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

    expect(getSlider()).toHaveAccessibilityValue({ text: "Today, 10 AM: Wrong wind · N 9 mph · scent goes S" });
  });

  test("has no step before now", async () => {
    await launchMap();

    expect(screen.getByRole("button", { name: "Previous hour" })).toBeDisabled();
  });

  test("ends at the last hour of the seventh date", async () => {
    await launchMap();

    await dragSliderToEnd();

    expect(getSlider()).toHaveAccessibilityValue({ text: /^Sat, Oct 23, 11 PM: Good wind/ });
  });

  test("selects the date that the card opens", async () => {
    await launchMap();
    await dragSliderToEnd();

    await pressButton(/^Creek crossing/);

    expect(screen.getByText("Sat, Oct 23, 2027")).toBeOnTheScreen();
  });

  test("keeps its instant when a location in another zone is selected", async () => {
    await launchMap({ locations: [CREEK, ANNECY] });
    await pressButton("Next hour");

    await sendPageMessage({ type: "markerTap", locationIds: [ANNECY.id] });

    expect(screen.getByText("Today, 7 PM")).toBeOnTheScreen();
  });

  test("returns to now once its hour has passed", async () => {
    const services = await launchMap();
    await pressButton("Next hour");

    await resumeApp(services, Date.now() + 2 * HOUR_MS);

    expect(screen.getByText("Now, 11:02 AM")).toBeOnTheScreen();
  });

  test("labels the zone of the repeated hour of a DST change", async () => {
    await launchMap({ now: "2027-11-07T01:30:00-07:00" });

    await pressButton("Next hour");

    expect(screen.getByText("Today, 1 AM")).toBeOnTheScreen();
    expect(screen.getByText("PST")).toBeOnTheScreen();
  });

  test("has a forecast on a polar date", async () => {
    await launchMap({ locations: [TROMSO], now: "2027-12-21T12:10:00+01:00" });

    await pressButton("Next hour");

    expect(getSlider()).toHaveAccessibilityValue({ text: "Today, 1 PM: SW 9 mph · scent goes NE" });
  });
});

describe("weather requests", () => {
  test("nearby locations share one", async () => {
    const services = await launchMap();

    expect(countForecastRequests(services)).toBe(1);
  });

  test("panning to a distant location sends none", async () => {
    const services = await launchMap({ locations: [CREEK, ANNECY] });

    await sendPageMessage({ type: "pan", viewport: { center: { lat: ANNECY.lat, lon: ANNECY.lon }, zoom: 12 } });
    await sendPageMessage({ type: "markersDrawn", locationIds: [ANNECY.id] });

    expect(countForecastRequests(services)).toBe(1);
  });

  test("selecting a distant location sends one", async () => {
    const services = await launchMap({ locations: [CREEK, ANNECY] });

    await sendPageMessage({ type: "markerTap", locationIds: [ANNECY.id] });

    expect(countForecastRequests(services)).toBe(2);
  });

  test("a slow one can be cancelled", async () => {
    await launchMap({ prepare: ({ weather }) => Object.assign(weather, { behavior: "timeout" }) });
    await advanceTime(1000);

    await pressButton("Cancel");

    expect(screen.getByText("The update was canceled.")).toBeOnTheScreen();
  });

  test("a failed one can be retried", async () => {
    const services = await launchMap({ prepare: ({ weather }) => Object.assign(weather, { behavior: "serverError" }) });
    services.weather.requests.length = 0;

    await pressButton("Refresh wind");

    expect(countForecastRequests(services)).toBe(1);
  });
});

describe("offline", () => {
  async function launchWithOldForecast(snapshotAgeMs) {
    const services = await launchWithForecast({ locations: STANDS });
    await restartOffline(services, snapshotAgeMs);
    await openMap();
  }

  test("a missing forecast is explained", async () => {
    await launchMap({ prepare: ({ connectivity }) => connectivity.setState(false) });

    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  test("an old forecast shows its age", async () => {
    await launchWithOldForecast(2 * DAY_MS);

    expect(screen.getByText("Updated 2 days ago")).toBeOnTheScreen();
  });

  test("an hour after the end of an old forecast has no cone", async () => {
    await launchWithOldForecast(2 * DAY_MS);
    await sendPageMessage({ type: "markersDrawn", locationIds: [CREEK.id] });

    await dragSliderToEnd();

    expect(getLastPageCommand("setWinds").winds).toMatchObject([{ verdict: "unknown", downwindBearingDeg: null }]);
  });
});
