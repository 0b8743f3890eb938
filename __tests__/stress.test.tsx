import { screen } from "@testing-library/react-native";
import * as fc from "fast-check";

import { HOUR_MS } from "@/utils/durations";
import { WEATHER_BEHAVIORS } from "@dev/fakes/weather/createFakeWeather";
import { advanceTime, launchApp, restartApp, resumeApp, setConnected } from "@tests/support/launchApp";
import { addLocation, readStoredLocations, selectMenuItem } from "@tests/support/locationActions";
import { enterText, openTab, pressButton, pressControl, pressElement } from "@tests/support/userActions";

const SEED = 2027;
const ACTION_COUNT = 300;
const TIMEOUT_MS = 600_000;

// Each action starts and ends on a tab. `confirmedNames` holds the locations whose save the UI confirmed.

function pickItem(items, { choice }) {
  return items[choice % items.length];
}

/** The welcome screen has no tab bar. */
function hasTabBar() {
  return screen.queryByLabelText("Day tab") !== null;
}

async function pickListedName(step) {
  if (!hasTabBar()) return undefined;
  await openTab("Locations");
  const listedNames = [...step.confirmedNames].filter((name) => screen.queryByLabelText(`Options for ${name}`));
  return pickItem(listedNames, step);
}

/** An explicit sign prevents the hemisphere dialog. */
function formatSignedDegrees(angleDeg) {
  return angleDeg < 0 ? String(angleDeg) : `+${angleDeg}`;
}

async function addRandomLocation({ name, lat, lon, confirmedNames }) {
  await addLocation({ name, lat: formatSignedDegrees(lat), lon: formatSignedDegrees(lon) });
  if (screen.queryByText(/^Couldn’t save this place/) === null) return confirmedNames.add(name);
  await pressButton("Back");
  await pressButton("Discard");
}

async function renameLocation(step) {
  const previousName = await pickListedName(step);
  if (previousName === undefined) return;
  await selectMenuItem(previousName, "Rename");
  await enterText("Name", step.name);
  await pressButton("Save");
  if (screen.queryByText(/^Couldn’t save the name/) !== null) return pressButton("Cancel");
  step.confirmedNames.delete(previousName);
  step.confirmedNames.add(step.name);
}

async function deleteLocation(step) {
  const name = await pickListedName(step);
  if (name === undefined) return;
  await selectMenuItem(name, "Delete");
  await pressButton("Delete");
  if (screen.queryByLabelText(`Options for ${name}`) === null) step.confirmedNames.delete(name);
}

async function openLocationAndStepDate(step) {
  const name = await pickListedName(step);
  if (name === undefined) return;
  await pressButton(name);
  await pressButton(pickItem(["Next day", "Previous day"], step));
}

async function openPlanning(step) {
  if (!hasTabBar()) return;
  await openTab("Week");
  const segment = screen.queryByLabelText(pickItem(["Week", "Month", "Best days"], step));
  if (segment !== null) await pressElement(segment);
}

async function changeSetting(step) {
  if (!hasTabBar()) return;
  await openTab("Settings");
  await pressControl("radio", pickItem(["Red", "Light", "Celsius", "Knots", "24-hour", "12-hour", "hPa"], step));
}

async function restartWithFailingReads({ services }) {
  services.storage.failsReads = true;
  await restartApp(services);
  services.storage.failsReads = false;
}

function changeWriteFailures(step) {
  const failingKeyPart = pickItem(["moonwake/", "settings", "cache", "none", "none", "none"], step);
  step.services.storage.shouldFailWrite = (key) => key.includes(failingKeyPart);
}

function changeFreeSpace(step) {
  step.services.storage.freeByteCount = pickItem([0, 8000, Infinity, Infinity, Infinity], step);
}

function changeNetwork(step) {
  step.services.weather.behavior = pickItem(WEATHER_BEHAVIORS, step);
  return setConnected(step.services, pickItem([true, true, true, false], step));
}

function jumpClock(step) {
  step.services.localization.timeZone = pickItem(["Pacific/Kiritimati", "America/St_Johns", "Asia/Kathmandu"], step);
  return resumeApp(step.services, Date.now() + pickItem([-30, 1, 9, 200, 9000], step) * HOUR_MS);
}

const ACTIONS = [
  addRandomLocation,
  addRandomLocation,
  renameLocation,
  deleteLocation,
  openLocationAndStepDate,
  openPlanning,
  changeSetting,
  ({ services }) => restartApp(services),
  restartWithFailingReads,
  changeWriteFailures,
  changeFreeSpace,
  changeNetwork,
  jumpClock,
];

const stepArbitrary = fc.record({
  runAction: fc.constantFrom(...ACTIONS),
  choice: fc.nat(),
  lat: fc.integer({ min: -90, max: 90 }),
  lon: fc.integer({ min: -180, max: 180 }),
});

test(
  "random actions, restarts, clock jumps and failures never crash the app or lose a confirmed location",
  async () => {
    const services = await launchApp();
    const confirmedNames = new Set();
    const steps = fc.sample(stepArbitrary, { seed: SEED, numRuns: ACTION_COUNT, unbiased: true });

    for (const [stepIndex, { runAction, ...step }] of steps.entries()) {
      await runAction({ ...step, services, confirmedNames, name: `Spot ${stepIndex}` });
      await advanceTime(1000);

      const hasCrashed = screen.queryByText("Something went wrong") !== null;
      const storedNames = (await readStoredLocations(services)).map(({ name }) => name).sort();
      expect({ stepIndex, hasCrashed, storedNames }).toEqual({
        stepIndex,
        hasCrashed: false,
        storedNames: [...confirmedNames].sort(),
      });
    }
    expect(confirmedNames.size).toBeGreaterThan(10);
  },
  TIMEOUT_MS,
);
