import { fireEvent, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";

import { HOUR_MS } from "@/utils/durations";
import { ANNECY, RIVER } from "@dev/sampleData";
import { advanceTime, resumeApp, setConnected } from "@tests/support/launchApp";
import { pressButton, pressControl } from "@tests/support/userActions";
import { launchWithWeather, openWeather } from "@tests/support/weatherActions";

const US_WIND_TITLE = "Wind · US National Weather Service";

async function launchWeatherScreen(options) {
  const services = await launchWithWeather(options);
  await openWeather();
  return services;
}

/** Returns the distance in dp that the front layer of streaks travels in one second. */
async function measureStreakSpeed() {
  const getOffset = () => getAnimatedStyle(screen.getAllByTestId("wind-streak-layer")[0]).transform[0].translateY;
  await advanceTime(100);
  const startOffset = getOffset();
  await advanceTime(1000);
  return startOffset - getOffset();
}

test.each([
  ["the precipitation probability", "Precipitation 2%"],
  ["the pressure trend", "30.26 inHg, steady"],
  ["the hourly forecast", "Next 48 hours"],
  ["the fetch time", "Fetched Sun, Oct 17 at 9:02 AM PDT"],
])("renders %s", async (_description, expectedText) => {
  await launchWeatherScreen();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("renders 7 daily rows", async () => {
  await launchWeatherScreen();

  expect(screen.getAllByLabelText(/low \d+°, high \d+°/)).toHaveLength(7);
});

test("renders times in the chosen zone of the location", async () => {
  await launchWeatherScreen({ locations: [{ ...RIVER, chosenTimeZone: "America/Denver" }] });

  expect(screen.getByText("Fetched Sun, Oct 17 at 10:02 AM MDT")).toBeOnTheScreen();
});

test("the hourly heading has no count in the last hour of a snapshot", async () => {
  const services = await launchWeatherScreen();
  await setConnected(services, false);

  await resumeApp(services, "2027-10-23T23:10:00-07:00");

  expect(screen.getByText("Last hour of the forecast")).toBeOnTheScreen();
});

describe("the date", () => {
  test("starts as the date that is selected on Day", async () => {
    await launchWithWeather();
    await pressButton("Next day");

    await openWeather();

    expect(screen.getByText("Monday by the hour")).toBeOnTheScreen();
  });

  test("starts as today if the selected date is outside the forecast", async () => {
    await launchWithWeather();
    await pressButton("Previous day");

    await pressButton(/^Forecast not available/);

    expect(screen.getByLabelText(/^Now:/)).toBeChecked();
  });

  test("of a pressed daily row lists its 24 hours", async () => {
    await launchWeatherScreen();

    await pressButton(/^Saturday:/);

    expect(screen.getAllByLabelText(/^\d+ [AP]M: /)).toHaveLength(24);
  });

  test("after today selects its first hour of daylight", async () => {
    await launchWeatherScreen();

    await pressButton("Next day");

    expect(screen.getByLabelText(/^8 AM:/)).toBeChecked();
  });

  test("can be picked from a list", async () => {
    await launchWeatherScreen();

    await pressButton(/pick a date/);
    await pressControl("radio", "Thu, Oct 21");

    expect(screen.getByText("Thursday by the hour")).toBeOnTheScreen();
  });
});

test("acceptance check 10: a US location shows the US wind rows", async () => {
  await launchWeatherScreen();

  expect(screen.getByText(US_WIND_TITLE)).toBeOnTheScreen();
  expect(screen.getByLabelText("Tonight: N 4 to 7 mph")).toBeOnTheScreen();
});

test("acceptance check 10: a location in France shows global wind only", async () => {
  await launchWeatherScreen({ locations: [ANNECY] });

  expect(screen.getByText(/^Wind from [NESW]+$/)).toBeOnTheScreen();
  expect(screen.queryByText(US_WIND_TITLE)).toBeNull();
});

test("Show more days lists the remaining US periods", async () => {
  await launchWeatherScreen();

  await pressButton("Show more days");

  expect(screen.getByText("Saturday night")).toBeOnTheScreen();
});

test("every value follows the unit and clock settings", async () => {
  await launchWeatherScreen({ settings: { tempUnit: "C", windUnit: "kmh", pressureUnit: "hPa", clock: "24" } });

  expect(screen.getByLabelText(/^13:00: 1\d°/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Tonight: N 6 to 11 km/h")).toBeOnTheScreen();
  expect(screen.queryAllByText(/mph|inHg|[AP]M\b|[4-9]\d°/)).toEqual([]);
});

test("missing values are dashes", async () => {
  await launchWeatherScreen({ weather: { behavior: "nullWind", usBehavior: "nullWind" } });

  expect(screen.getByText("Gusts —")).toBeOnTheScreen();
  expect(screen.queryAllByText(/\d mph|Calm|NaN/)).toEqual([]);
});

test("the attribution opens Open-Meteo's website", async () => {
  const services = await launchWeatherScreen();

  await pressControl("link", "Weather data by Open-Meteo.com");

  expect(services.links.openedUrls).toEqual(["https://open-meteo.com/"]);
});

test("an hour card names the period that it falls in", async () => {
  await launchWeatherScreen();

  expect(screen.getByLabelText(/^2 PM:.*Major period$/)).toBeOnTheScreen();
});

describe("the wind panel", () => {
  test("points its arrow downwind", async () => {
    await launchWeatherScreen();

    expect(screen.getByText("Wind from NNW")).toBeOnTheScreen();
    expect(screen.getByLabelText("Wind arrow pointing SSE")).toBeOnTheScreen();
  });

  test("shows Calm without an arrow or streaks under 2 km/h", async () => {
    await launchWeatherScreen({ weather: { behavior: "calm" } });

    expect(screen.getByLabelText(/^Now:.*wind Calm/)).toBeChecked();
    expect(screen.queryByLabelText(/^Wind arrow/)).toBeNull();
    expect(screen.queryByTestId("wind-streak-layer")).toBeNull();
  });

  test("shows the wind of the pressed hour", async () => {
    await launchWeatherScreen();

    await pressControl("radio", /^12 PM/);

    expect(screen.getByText("Wind from NW")).toBeOnTheScreen();
    expect(screen.getByText("6 mph")).toBeOnTheScreen();
  });

  test("returns to now once the selected hour has elapsed", async () => {
    const services = await launchWeatherScreen();
    await pressControl("radio", /^10 AM/);
    await setConnected(services, false);

    await resumeApp(services, Date.now() + 2 * HOUR_MS);

    expect(screen.getByLabelText(/^Now:/)).toBeChecked();
    expect(screen.queryByText("10 AM")).toBeNull();
  });

  test("moves its streaks faster in a stronger wind", async () => {
    await launchWeatherScreen();
    const speedAt3Mph = await measureStreakSpeed();

    await pressControl("radio", /^12 PM.*6 mph/);

    expect(speedAt3Mph).toBeGreaterThan(0);
    expect(await measureStreakSpeed()).toBeGreaterThan(1.5 * speedAt3Mph);
  });

  test("stops its streaks while it is scrolled out of view", async () => {
    await launchWeatherScreen();
    const panelHeading = screen.getByText("Wind from NNW");

    fireEvent(panelHeading, "layout", { nativeEvent: { layout: { y: 100, height: 170 } } });
    fireEvent.scroll(panelHeading, { nativeEvent: { contentOffset: { y: 300 } } });

    expect(await measureStreakSpeed()).toBe(0);
  });
});
