import { screen } from "@testing-library/react-native";

import { Icon } from "@/components/Icon";
import { RIVER } from "@dev/sampleData";
import {
  getBestLabel,
  getCellLabels,
  launchWithForecast,
  openCompare,
  showCompare,
} from "@tests/support/compareActions";
import { resumeApp, setConnected } from "@tests/support/launchApp";
import { pressButton, pressControl } from "@tests/support/userActions";
import { buildLocationNorthOfRiver } from "@tests/support/weatherFixtures";

const countGlobalRequests = ({ weather }) => weather.requests.filter(({ url }) => url.includes("open-meteo")).length;
const disconnect = (services) => services.connectivity.setState(false);

async function openWithOldForecast() {
  const services = await launchWithForecast();
  await setConnected(services, false);
  await resumeApp(services, "2027-10-20T09:02:00-07:00");
  await showCompare();
}

test("six stands on one farm cost one global request", async () => {
  const locations = [0, 0.2, 0.4, 0.6, 0.8, 1].map((northKm) => buildLocationNorthOfRiver(northKm));

  const services = await openCompare({ locations });

  expect(countGlobalRequests(services)).toBe(1);
});

test("opening the view fetches the forecast of a distant neighbour", async () => {
  await openCompare({ locations: [RIVER, buildLocationNorthOfRiver(60)] });

  expect(getCellLabels()[3]).toMatch(/^Afternoon at North 60: .*Wind SW 9 mph/);
});

test("recommends a window without a forecast when offline", async () => {
  await openCompare({ prepare: disconnect });

  expect(getBestLabel()).toMatch(/: River\. .*No forecast$/);
});

test("the best window of a date keeps the no-forecast icon", async () => {
  await openCompare({ prepare: disconnect });

  const cell = screen.getByRole("button", { name: /Best of the day$/ });

  expect(cell.findByType(Icon).props.name).toBe("help-circle-outline");
});

test("renders a notice when offline", async () => {
  await openCompare({ prepare: disconnect });

  expect(screen.getByText("You’re offline")).toBeOnTheScreen();
});

test("reconnecting adds the forecast", async () => {
  const services = await openCompare({ prepare: disconnect });

  await setConnected(services, true);

  expect(getBestLabel()).toContain("Wind SW 9 mph");
});

test("Try again recovers from a server error", async () => {
  const services = await openCompare({ prepare: ({ weather }) => (weather.behavior = "serverError") });
  services.weather.behavior = "normal";

  await pressButton("Try again");

  expect(getBestLabel()).toContain("Wind SW 9 mph");
});

test("renders cached results with their age while a refresh is pending", async () => {
  const services = await launchWithForecast();
  services.weather.behavior = "timeout";
  await resumeApp(services, "2027-10-17T12:02:00-07:00");

  await showCompare();

  expect(getBestLabel()).toContain("Wind SW 9 mph. Updated 3 h ago");
});

test("the best window and the footer show the age of an old forecast", async () => {
  await openWithOldForecast();

  expect(screen.getAllByText("Updated 3 days ago")).toHaveLength(2);
});

test("the best window shows the distance of a fresh forecast for another position", async () => {
  const neighbor = buildLocationNorthOfRiver(20);
  const services = await launchWithForecast({
    locations: [RIVER, neighbor],
    settings: { comparedLocationIds: [neighbor.id] },
  });
  await setConnected(services, false);

  await showCompare();

  expect(getBestLabel()).toMatch(/from 12 mi away$/);
});

test.each([
  [/October 23/, "Wind SW 9 mph"],
  [/October 24/, "No forecast"],
])("with an old forecast, the windows of %s contain %j", async (tabName, expectedText) => {
  await openWithOldForecast();

  await pressControl("tab", tabName);

  expect(getCellLabels()).toEqual(Array(2).fill(expect.stringContaining(expectedText)));
});
