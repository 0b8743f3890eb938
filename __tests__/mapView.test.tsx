import { screen } from "@testing-library/react-native";

import { PALETTES } from "@/theme/palettes";
import { createCurrentLocation } from "@dev/sampleBackup";
import { ANNECY } from "@dev/sampleData";
import { BEAN_FIELD, CREEK, LANDING, STANDS } from "@dev/sampleStands";
import { launchApp, resumeApp } from "@tests/support/launchApp";
import { getDayHeader, readStoredLocations, selectMenuItem } from "@tests/support/locationActions";
import { getLastPageCommand, listPageCommands, sendPageMessage, showMap } from "@tests/support/mapActions";
import { enterText, openTab, pressButton, pressControl } from "@tests/support/userActions";

const LONG_PRESS_MESSAGE = { type: "longPress", coordinates: { lat: 45.51234567, lon: -122.61 } };
const PANNED_VIEWPORT = { center: { lat: 10.5, lon: 20 }, zoom: 8 };

async function launchMap(locations = [...STANDS, LANDING, ANNECY]) {
  const services = await launchApp({ locations });
  await openTab("Locations");
  await showMap();
  return services;
}

function getCard() {
  return screen.getByHintText("Shows the day at this place");
}

test("the page receives only the id, name and position of each location", async () => {
  await launchMap([CREEK, ANNECY]);

  expect(getLastPageCommand("setLocations").locations).toEqual([
    { id: "creek", name: "Creek crossing", lat: 45.5, lon: -122.6 },
    { id: "annecy", name: "Lac d’Annecy", lat: 45.85, lon: 6.17 },
  ]);
});

test("a time zone lookup does not resend the locations", async () => {
  await launchMap([CREEK, { ...ANNECY, needsTimeZoneRefresh: true }]);

  await sendPageMessage({ type: "markerTap", locationIds: [ANNECY.id] });

  expect(listPageCommands("setLocations")).toHaveLength(1);
});

test("the camera frames the active location and its neighbours", async () => {
  await launchMap();

  expect(getLastPageCommand("setCamera").camera.positions).toHaveLength(STANDS.length);
});

test("the active location starts selected", async () => {
  await launchMap();

  expect(getLastPageCommand("setSelection").locationId).toBe(CREEK.id);
});

test("a marker tap selects its location", async () => {
  await launchMap();

  await sendPageMessage({ type: "markerTap", locationIds: [BEAN_FIELD.id] });

  expect(getCard()).toHaveAccessibleName(/^Bean field/);
});

test("the card opens the selected location", async () => {
  await launchMap();
  await sendPageMessage({ type: "markerTap", locationIds: [BEAN_FIELD.id] });

  await pressButton(/^Bean field/);

  expect(getDayHeader()).toHaveAccessibleName(/^Bean field/);
});

test("a tap on an inseparable cluster lists its locations", async () => {
  await launchMap();

  await sendPageMessage({ type: "markerTap", locationIds: [CREEK.id, BEAN_FIELD.id] });

  expect(screen.getAllByRole("radio")).toHaveLength(2);
});

test("choosing a location centres the view on it", async () => {
  await launchMap();
  await pressButton("Choose a place");

  await pressControl("radio", /^Lac d’Annecy/);

  expect(getLastPageCommand("setCamera").camera.center).toEqual({ lat: ANNECY.lat, lon: ANNECY.lon });
});

test("the dialog keeps its selection when the selected location changes", async () => {
  const services = await launchApp({
    locations: [CREEK, createCurrentLocation()],
    settings: { useCurrentLocation: true },
  });
  await openTab("Locations");
  await showMap();
  await pressButton("Choose a place");

  await resumeApp(services);

  expect(screen.getByRole("radio", { name: /^Current location/ })).toBeChecked();
});

test("Show active place restores the selection", async () => {
  await launchMap();
  await sendPageMessage({ type: "markerTap", locationIds: [ANNECY.id] });

  await pressButton("Show active place");

  expect(getCard()).toHaveAccessibleName(/^Creek crossing/);
});

test("a reloaded page receives the last viewport", async () => {
  await launchMap();
  await sendPageMessage({ type: "pan", viewport: PANNED_VIEWPORT });

  await sendPageMessage({ type: "ready" });

  expect(getLastPageCommand("setCamera").camera).toEqual(PANNED_VIEWPORT);
});

test("a return from another tab does not move the camera", async () => {
  await launchMap();
  await openTab("Day");

  await openTab("Locations");

  expect(listPageCommands("setCamera")).toHaveLength(1);
});

test("a loaded page follows a change of theme", async () => {
  await launchMap();
  await openTab("Settings");

  await pressControl("radio", /^Red/);

  await openTab("Locations");
  expect(getLastPageCommand("setStyle").style.tileTint).toBe(PALETTES.red.accent);
});

test("renders a notice without locations", async () => {
  await launchApp({ locations: [CREEK] });
  await openTab("Locations");
  await selectMenuItem(CREEK.name, "Delete");
  await pressButton("Delete");

  await showMap();

  expect(screen.getByText("No places yet")).toBeOnTheScreen();
});

describe("adding a location", () => {
  async function addAtLongPress() {
    await sendPageMessage(LONG_PRESS_MESSAGE);
    await enterText("Name", "Saddle");
    await pressButton("Save");
  }

  test("a long press supplies its position", async () => {
    const services = await launchMap([CREEK]);

    await addAtLongPress();

    expect(await readStoredLocations(services)).toContainEqual(
      expect.objectContaining({ name: "Saddle", lat: 45.512346, lon: -122.61, source: "map" }),
    );
  });

  test("the camera then frames the new location", async () => {
    await launchMap([ANNECY]);
    await addAtLongPress();

    await openTab("Locations");

    expect(getLastPageCommand("setCamera").camera.positions).toEqual([{ lat: 45.512346, lon: -122.61 }]);
  });

  test("the button supplies the centre of the view", async () => {
    await launchMap();
    await sendPageMessage({ type: "pan", viewport: PANNED_VIEWPORT });

    await pressButton("Add place at map center");

    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("10.5");
  });

  test("Back after a long press needs no confirmation", async () => {
    await launchMap();
    await sendPageMessage(LONG_PRESS_MESSAGE);

    await pressButton("Back");

    expect(getCard()).toBeOnTheScreen();
  });
});
