import { screen, within } from "@testing-library/react-native";

import { DAY_MS, HOUR_MS } from "@/utils/durations";
import { advanceTime } from "@tests/support/launchApp";
import { pressButton } from "@tests/support/userActions";
import { launchWithWeather, restartOffline } from "@tests/support/weatherActions";

const UNAVAILABLE_TEXT = "Weather unavailable offline";
const NO_FORECAST_TEXT = "Forecast not available for this date";

async function stepForward(dayCount) {
  for (let step = 0; step < dayCount; step++) await pressButton("Next day");
}

function expectSolunarDataOfToday() {
  expect(screen.getByText("1:41–3:41 PM")).toBeOnTheScreen();
  expect(screen.getByText("Waning gibbous")).toBeOnTheScreen();
}

test("today's card shows the current conditions", async () => {
  await launchWithWeather();

  expect(screen.getByLabelText("Weather: 56°, Mostly clear, Wind NNW 3 mph, 30.26 inHg, steady")).toBeOnTheScreen();
});

test("today's card shows the next five hours", async () => {
  await launchWithWeather();

  const card = screen.getByLabelText(/^Weather:/);
  const hourTexts = within(card)
    .getAllByText(/[AP]M$/)
    .map(({ props }) => props.children);
  expect(hourTexts).toEqual(["10 AM", "11 AM", "12 PM", "1 PM", "2 PM"]);
});

test("the last date of the forecast shows its own forecast", async () => {
  await launchWithWeather();

  await stepForward(6);

  expect(screen.getByLabelText("Weather: 59°, Rain, Low 45° · Precip. 72%, Wind W up to 14 mph")).toBeOnTheScreen();
});

test("the date after the forecast has none", async () => {
  await launchWithWeather();

  await stepForward(7);

  expect(screen.getByText(NO_FORECAST_TEXT)).toBeOnTheScreen();
});

test("yesterday has no forecast although the response includes it", async () => {
  await launchWithWeather();

  await pressButton("Previous day");

  expect(screen.getByText(NO_FORECAST_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(/mph/)).toBeNull();
});

test("acceptance check 6: a date 60 days ahead has periods, an index and a phase, but no forecast", async () => {
  await launchWithWeather();

  await pressButton(/pick a date/);
  await pressButton("Next month");
  await pressButton("Next month");
  await pressButton(/December 16, 2027/);

  expect(screen.getByText(/^Overhead/)).toBeOnTheScreen();
  expect(screen.getByText(/^Why \d stars?$/)).toBeOnTheScreen();
  expect(screen.getByText("Waning gibbous")).toBeOnTheScreen();
  expect(screen.getByText(NO_FORECAST_TEXT)).toBeOnTheScreen();
});

test("acceptance check 9: reopening offline shows the cached weather with its age, and the solunar data", async () => {
  const services = await launchWithWeather();

  await restartOffline(services, 3 * HOUR_MS);

  expect(screen.getByLabelText(/^Weather: 63°/)).toBeOnTheScreen();
  expect(screen.getAllByText("Updated 3 h ago")[0]).toBeOnTheScreen();
  expectSolunarDataOfToday();
});

test("offline without a cache, only the weather is unavailable", async () => {
  await launchWithWeather({ isConnected: false });

  expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  expectSolunarDataOfToday();
});

test("a snapshot that has ended is not shown as current weather", async () => {
  const services = await launchWithWeather();

  await restartOffline(services, 9 * DAY_MS);

  expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(/Updated 9 days ago/)).toBeOnTheScreen();
});

test("a snapshot from before the clock was set back shows its fetch date", async () => {
  const services = await launchWithWeather();

  await restartOffline(services, -3 * DAY_MS);

  expect(screen.getByText(/Updated Oct 17, before your phone’s clock changed/)).toBeOnTheScreen();
});

test("the loading state ends at the timeout", async () => {
  await launchWithWeather({ weather: { behavior: "timeout" } });
  expect(screen.getByText("Getting the weather…")).toBeOnTheScreen();

  await advanceTime(10_000);

  expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
});

test("Try again loads the weather after a failure", async () => {
  const services = await launchWithWeather({ weather: { behavior: "serverError" } });
  services.weather.behavior = "normal";

  await pressButton("Try again");

  expect(screen.getByText("Updated just now")).toBeOnTheScreen();
});
