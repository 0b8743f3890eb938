import { fireEvent, screen } from "@testing-library/react-native";

import { buildCommandScript } from "@/features/map/mapProtocol";
import { PALETTES } from "@/theme/palettes";
import { advanceTime, setConnected } from "@tests/support/launchApp";
import { enterFields, launchEditor, readStoredLocations } from "@tests/support/locationActions";
import { enterText, pressButton, pressControl } from "@tests/support/userActions";

const TAP_MESSAGE = { type: "tap", coordinates: { lat: 45.12345678, lon: -122.6 } };

async function sendPageMessage(message) {
  fireEvent(screen.getByLabelText("Map view"), "message", JSON.stringify(message));
  await advanceTime();
}

function getLastScript() {
  return screen.getByLabelText("Map view").props.accessibilityValue.text;
}

async function launchMapTab(options) {
  const services = await launchEditor(options);
  await pressControl("tab", "Map");
  await sendPageMessage({ type: "ready" });
  return services;
}

test("a tapped position is saved to 6 decimals", async () => {
  const services = await launchMapTab();

  await sendPageMessage(TAP_MESSAGE);
  await enterText("Name", "Point");
  await pressButton("Save");

  expect(await readStoredLocations(services)).toMatchObject([{ lat: 45.123457, lon: -122.6, source: "map" }]);
});

test("a tap plays a haptic", async () => {
  const services = await launchMapTab();

  await sendPageMessage(TAP_MESSAGE);

  expect(services.haptics.playedEffects).toEqual(["impact"]);
});

test("a tap sets the pin without moving the view", async () => {
  await launchMapTab();

  await sendPageMessage(TAP_MESSAGE);
  await advanceTime(1000);

  expect(getLastScript()).toBe(buildCommandScript({ type: "setPin", coordinates: { lat: 45.123457, lon: -122.6 } }));
});

test("typed coordinates centre the view", async () => {
  await launchMapTab();

  await enterFields({ Latitude: "69.65", Longitude: "18.96" });
  await advanceTime(1000);

  const viewport = { center: { lat: 69.65, lon: 18.96 }, zoom: 12 };
  expect(getLastScript()).toBe(buildCommandScript({ type: "setViewport", viewport }));
});

test("the pin button uses the centre of the panned view", async () => {
  await launchMapTab();
  await sendPageMessage({ type: "pan", viewport: { center: { lat: 10.5, lon: 20 }, zoom: 8 } });

  await pressButton("Drop pin at map center");

  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("10.5");
});

test("an invalid message is logged and sets no pin", async () => {
  const services = await launchMapTab();

  await sendPageMessage({ type: "tap", coordinates: { lat: 45, lon: 237 } });

  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("");
  expect(services.reportedErrors).toHaveLength(1);
});

test("the fields set the pin when tiles fail to load", async () => {
  await launchMapTab();

  await sendPageMessage({ type: "tileStatus", hasFailed: true });
  await enterFields({ Latitude: "1", Longitude: "2" });

  expect(screen.getByText("The map couldn’t load")).toBeOnTheScreen();
  expect(getLastScript()).toBe(buildCommandScript({ type: "setPin", coordinates: { lat: 1, lon: 2 } }));
});

test("failed tiles reload on reconnect", async () => {
  const services = await launchMapTab();
  await setConnected(services, false);
  await sendPageMessage({ type: "tileStatus", hasFailed: true });

  await setConnected(services, true);

  expect(getLastScript()).toBe(buildCommandScript({ type: "reloadTiles" }));
});

test("the red theme tints the tiles", async () => {
  await launchMapTab({ settings: { theme: "red" } });

  expect(getLastScript()).toContain(`"tileTint":"${PALETTES.red.accent}"`);
});

test("the attribution opens OpenStreetMap's copyright page", async () => {
  const services = await launchMapTab();

  await pressControl("link", "© OpenStreetMap contributors");

  expect(services.links.openedUrls).toEqual(["https://www.openstreetmap.org/copyright"]);
});
