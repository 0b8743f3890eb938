import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, ScrollView } from "react-native";

import { JETTY } from "@dev/createSampleTrips";
import { ANNECY, RIVER } from "@dev/sampleData";
import { selectMenuItem } from "@tests/support/locationActions";
import { launchLog, readStoredTrips, saveFields } from "@tests/support/logActions";
import { createTrip, parseLocalTime } from "@tests/support/logFixtures";
import { enterText, openTab, pressButton, pressControl } from "@tests/support/userActions";

const TRIP = createTrip({ entries: [{ time: "08:30" }] });

async function openNewTrip() {
  const services = await launchLog();
  await pressButton("Add a past trip");
  return services;
}

async function openStoredTrip(options) {
  const services = await launchLog([TRIP], options);
  await pressButton(/^River, Sat, Oct 16/);
  return services;
}

describe("a new past trip", () => {
  test("can cross midnight, with an entry on the second date", async () => {
    const services = await openNewTrip();
    await pressButton(/^Start date/);
    await pressButton(/^Friday, October 15, 2027/);

    await saveFields({ "Start time": "10.30pm", "End time": "2", Note: "Calm night" });
    await pressButton("Catch or sighting");
    await saveFields({ Species: "Catfish", Time: "115" });

    expect(await readStoredTrips(services)).toMatchObject([
      {
        startMs: parseLocalTime("2027-10-15 22:30"),
        endMs: parseLocalTime("2027-10-16 02:00"),
        note: "Calm night",
        entries: [{ species: "Catfish", count: 1, timeMs: parseLocalTime("2027-10-16 01:15"), weather: null }],
      },
    ]);
  });

  test.each([
    ["6am", /^The end must be after the start/],
    ["11am", /^That time hasn’t happened yet/],
  ])("from 7am to %s renders an inline error", async (endText, expectedMessage) => {
    await openNewTrip();

    await saveFields({ "Start time": "7am", "End time": endText });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("keeps the typed text after an error", async () => {
    await openNewTrip();

    await saveFields({ "Start time": "dawn", Note: "Fog" });

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Fog");
  });

  test("scrolls to the focused note once the keyboard is open", async () => {
    await openNewTrip();
    fireEvent(screen.getByLabelText("Note"), "focus");
    ScrollView.prototype.scrollToEnd.mockClear();

    await act(async () =>
      DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: 500, height: 300 } }),
    );

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
  });

  test("displays the inferred half of the day", async () => {
    await openNewTrip();

    await enterText("Start time", "8");
    await enterText("End time", "2");

    expect(screen.getByRole("radio", { name: "End time PM" })).toBeChecked();
  });

  test("prompts before Back discards the typed text", async () => {
    await openNewTrip();
    await enterText("Note", "Fog");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("can start in the second occurrence of a repeated hour", async () => {
    const services = await launchLog([], { now: "2027-11-07T20:00:00Z" });
    await pressButton("Add a past trip");
    await enterText("Start time", "1:30am");

    await pressControl("radio", "Second (PST)");
    await saveFields({ "End time": "4" });

    expect(await readStoredTrips(services)).toMatchObject([{ startMs: Date.parse("2027-11-07T09:30:00Z") }]);
  });
});

describe("a stored trip", () => {
  test("renders the conditions of an entry", async () => {
    await openStoredTrip();

    expect(screen.getByText("Minor · Daylight · Waning gibbous")).toBeOnTheScreen();
  });

  test("renders an edited entry", async () => {
    await openStoredTrip();
    await pressButton(/^Steelhead, 8:30 AM/);

    await pressButton("One more");
    await saveFields({ Time: "10" });

    expect(screen.getByRole("button", { name: /^Steelhead × 2, 10:00 AM/ })).toBeOnTheScreen();
  });

  test("renders an inline error for an entry outside it", async () => {
    await openStoredTrip();
    await pressButton("Catch or sighting");

    await saveFields({ Species: "Coho", Time: "11:30" });

    expect(screen.getByText(/^That time is outside the trip/)).toBeOnTheScreen();
  });

  test("loses a deleted entry", async () => {
    await openStoredTrip();
    await pressButton(/^Steelhead, 8:30 AM/);

    await pressButton("Delete");

    expect(screen.getByText("Nothing logged")).toBeOnTheScreen();
  });

  test("regains a deleted entry on Undo", async () => {
    const services = await openStoredTrip();
    await pressButton(/^Steelhead, 8:30 AM/);
    await pressButton("Delete");

    await pressButton("Undo");

    expect((await readStoredTrips(services))[0].entries).toEqual(TRIP.entries);
  });

  test("can move to another location", async () => {
    const services = await openStoredTrip({ locations: [RIVER, ANNECY] });
    await pressButton("Edit trip");

    await pressButton("Place, River");
    await pressControl("radio", /^Lac d’Annecy/);
    await pressButton("Save");

    expect(await readStoredTrips(services)).toMatchObject([{ location: { id: ANNECY.id, timeZone: "Europe/Paris" } }]);
  });

  test("keeps its position through an edit after its location has moved", async () => {
    const services = await openStoredTrip({ locations: [{ ...ANNECY, id: RIVER.id }] });
    await pressButton("Edit trip");

    await saveFields({ Note: "Fog" });

    expect(await readStoredTrips(services)).toMatchObject([
      { note: "Fog", location: { name: "River", lat: RIVER.lat } },
    ]);
  });

  test("is deleted after a confirmation", async () => {
    await openStoredTrip();

    await pressButton("Delete trip");
    await pressButton("Delete");

    expect(screen.getByText("No trips yet")).toBeOnTheScreen();
  });
});

describe("after the only location is deleted", () => {
  async function logTripAndDeleteLocation() {
    await launchLog([], { locations: [JETTY], now: parseLocalTime("16:00", JETTY) });
    await pressButton("Add a past trip");
    await saveFields({ "Start time": "noon", "End time": "3" });
    await pressButton("Catch or sighting");
    await saveFields({ Species: "Redfish", Time: "1:30" });
    await pressButton("Back");
    await openTab("Locations");
    await selectMenuItem(JETTY.name, "Delete");
    await pressButton("Delete");
    await openTab("Log");
  }

  test("its trip keeps the name, the times and the tide", async () => {
    await logTripAndDeleteLocation();

    await pressButton(/^Galveston jetty, Sat, Oct 16 · 12:00–3:00 PM/);

    expect(screen.getByText("Major · Daylight · Waning gibbous · Rising tide")).toBeOnTheScreen();
  });

  test("the Log tab offers to add a location", async () => {
    await logTripAndDeleteLocation();

    expect(screen.getByText("Add a place to log a trip")).toBeOnTheScreen();
  });
});
