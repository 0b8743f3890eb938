import { screen } from "@testing-library/react-native";

import { PALETTES } from "@/theme/palettes";
import { CREEK, OAK_RIDGE } from "@dev/sampleStands";
import { advanceTime, launchApp, setConnected } from "@tests/support/launchApp";
import { enterFields, launchEditor, readStoredLocations, selectMenuItem } from "@tests/support/locationActions";
import { getLastPageCommand, listPageCommands, sendPageMessage, showMap } from "@tests/support/mapActions";
import { enterText, openTab, pressButton, pressControl } from "@tests/support/userActions";

const TAP_MESSAGE = { type: "tap", coordinates: { lat: 45.12345678, lon: -122.6 } };

async function launchMapTab(options) {
  const services = await launchEditor(options);
  await showMap();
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

test("a tap does not move the view", async () => {
  await launchMapTab();

  await sendPageMessage(TAP_MESSAGE);
  await advanceTime(1000);

  expect(listPageCommands("setCamera")).toHaveLength(1);
});

test("typed coordinates centre the view", async () => {
  await launchMapTab();

  await enterFields({ Latitude: "69.65", Longitude: "18.96" });
  await advanceTime(1000);

  expect(getLastPageCommand("setCamera").camera).toEqual({ center: { lat: 69.65, lon: 18.96 }, zoom: 16 });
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

test("renders a banner when tiles fail to load", async () => {
  await launchMapTab();

  await sendPageMessage({ type: "tileStatus", hasFailed: true });

  expect(screen.getByText("The map couldn’t load")).toBeOnTheScreen();
});

test("the banner names the cause while offline", async () => {
  await setConnected(await launchMapTab(), false);

  await sendPageMessage({ type: "tileStatus", hasFailed: true });

  expect(screen.getByText("Offline. Pins still work.")).toBeOnTheScreen();
});

test("the fields set the pin when tiles fail to load", async () => {
  await launchMapTab();

  await sendPageMessage({ type: "tileStatus", hasFailed: true });
  await enterFields({ Latitude: "1", Longitude: "2" });

  expect(getLastPageCommand("setPin").coordinates).toEqual({ lat: 1, lon: 2 });
});

test("Reload map reloads failed tiles", async () => {
  await launchMapTab();
  await sendPageMessage({ type: "tileStatus", hasFailed: true });

  await pressButton("Reload map");

  expect(listPageCommands("reloadTiles")).toHaveLength(1);
});

test("failed tiles reload on reconnect", async () => {
  const services = await launchMapTab();
  await setConnected(services, false);
  await sendPageMessage({ type: "tileStatus", hasFailed: true });

  await setConnected(services, true);

  expect(listPageCommands("reloadTiles")).toHaveLength(1);
});

test("the red theme tints the tiles", async () => {
  await launchMapTab({ settings: { theme: "red" } });

  expect(getLastPageCommand("setStyle").style.tileTint).toBe(PALETTES.red.accent);
});

test("the attribution opens OpenStreetMap's copyright page", async () => {
  const services = await launchMapTab();

  await pressControl("link", "© OpenStreetMap contributors");

  expect(services.links.openedUrls).toEqual(["https://www.openstreetmap.org/copyright"]);
});

describe("with saved locations", () => {
  beforeEach(async () => {
    await launchApp({ locations: [CREEK, OAK_RIDGE] });
    await openTab("Locations");
  });

  test("a new location starts at the active one, at zoom 16", async () => {
    await pressButton("New place");

    await showMap();

    expect(getLastPageCommand("setCamera").camera).toEqual({ center: { lat: CREEK.lat, lon: CREEK.lon }, zoom: 16 });
  });

  test("the page receives every location except the edited one", async () => {
    await selectMenuItem(CREEK.name, "Edit");

    await showMap();

    expect(getLastPageCommand("setLocations").locations).toMatchObject([{ id: OAK_RIDGE.id }]);
  });
});
