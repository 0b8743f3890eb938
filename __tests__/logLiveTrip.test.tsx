import { screen } from "@testing-library/react-native";

import { ANNECY, RIVER } from "@dev/sampleData";
import { advanceTime, restartApp, resumeApp } from "@tests/support/launchApp";
import { launchLog, launchWithTrips, readStoredTrips, saveFields } from "@tests/support/logActions";
import { createTrip, parseLocalTime } from "@tests/support/logFixtures";
import { openTab, pressButton, pressControl } from "@tests/support/userActions";

const NOW_MS = parseLocalTime("2027-10-17 09:02");
const PAST_TRIP = createTrip({ entries: [{}] });
const OPEN_TRIP = createTrip({ start: "2027-10-17 07:14", end: null, entries: [{}] });

async function repeatSpecies() {
  await pressButton("Catch or sighting");
  await pressButton("Log Steelhead");
}

test("a live trip keeps its start and its entries across a restart", async () => {
  const services = await launchLog();
  await pressButton("Start trip");
  await pressButton("Catch or sighting");
  await saveFields({ Species: "Steelhead", Count: "2" });

  await restartApp(services);
  await resumeApp(services, parseLocalTime("2027-10-17 10:00"));
  await pressButton("Out now · 58 min, River");
  await repeatSpecies();
  await pressButton("End trip");

  expect(screen.getByLabelText("River, Sun, Oct 17 · 9:02–10:00 AM, 3 Steelhead, 3 stars")).toBeOnTheScreen();
});

test("Day has no trip row without an open trip", async () => {
  await launchWithTrips([PAST_TRIP]);

  expect(screen.queryByText(/^Out now/)).toBeNull();
});

test("a trip starts at the location that is selected on the Log tab", async () => {
  const services = await launchLog([], { locations: [RIVER, ANNECY] });
  await pressButton("Place, River");
  await pressControl("radio", /^Lac d’Annecy/);

  await pressButton("Start trip");

  expect(await readStoredTrips(services)).toMatchObject([{ location: { id: ANNECY.id } }]);
});

test("Start trip blocks the second tap of a double tap", async () => {
  await launchLog();
  await advanceTime(400);

  await pressButton("Start trip");

  expect(screen.getByTestId("tapShield")).toBeOnTheScreen();
});

describe("with an open trip", () => {
  test("two taps log a recent species at the current time", async () => {
    await launchLog([OPEN_TRIP]);

    await repeatSpecies();

    expect(screen.getByRole("button", { name: "Steelhead, 9:02 AM" })).toBeOnTheScreen();
  });

  test("the species dialog blocks the second tap of a double tap", async () => {
    await launchLog([OPEN_TRIP]);
    await advanceTime(400);

    await pressButton("Catch or sighting");

    expect(screen.getByTestId("tapShield", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test("Undo removes only the new entry", async () => {
    const services = await launchLog([OPEN_TRIP]);
    await repeatSpecies();

    await pressButton("Undo");

    expect((await readStoredTrips(services))[0].entries).toEqual(OPEN_TRIP.entries);
  });

  test("an entry renders the weather that was cached when it was logged", async () => {
    await launchLog([OPEN_TRIP]);
    await repeatSpecies();

    await pressButton(/show trip$/);

    expect(screen.getByText(/^\d+° · .* inHg$/)).toBeOnTheScreen();
  });

  test("an entry logged without cached weather stores none", async () => {
    const services = await launchLog([OPEN_TRIP], { prepare: ({ connectivity }) => connectivity.setState(false) });

    await repeatSpecies();

    expect((await readStoredTrips(services))[0].entries[1].weather).toBeNull();
  });

  test("Undo after End trip reopens it", async () => {
    await launchLog([OPEN_TRIP]);
    await pressButton("End trip");

    await pressButton("Undo");

    expect(screen.getByRole("button", { name: "End trip" })).toBeOnTheScreen();
  });
});

describe("with no open trip, a repeat", () => {
  test("starts a trip at the active location from the chosen time", async () => {
    const services = await launchLog([PAST_TRIP]);
    await repeatSpecies();

    await pressButton("1 h earlier, 8:02 AM");

    expect((await readStoredTrips(services))[1]).toMatchObject({
      location: { name: "River" },
      startMs: parseLocalTime("2027-10-17 08:02"),
      endMs: null,
      entries: [{ species: "Steelhead", timeMs: NOW_MS }],
    });
  });

  test("prompts for the start again after a restart", async () => {
    const services = await launchLog([PAST_TRIP]);
    await repeatSpecies();

    await restartApp(services);
    await openTab("Log");

    expect(screen.getByText("Out since when?")).toBeOnTheScreen();
  });

  test("still prompts for the start after the trip has ended", async () => {
    const services = await launchLog([PAST_TRIP]);
    await repeatSpecies();
    await pressButton("Later");
    await pressButton("End trip");

    await pressButton(/start not set/);
    await pressButton(/^Set when you started/);
    await saveFields({ "Start time": "7" });

    expect((await readStoredTrips(services))[1].startMs).toBe(parseLocalTime("2027-10-17 07:00"));
  });

  test("can be undone from the question, together with its trip", async () => {
    const services = await launchLog([PAST_TRIP]);
    await repeatSpecies();

    await pressButton("Undo");

    expect(await readStoredTrips(services)).toEqual([PAST_TRIP]);
  });

  test("can be undone after the answer, together with its trip", async () => {
    const services = await launchLog([PAST_TRIP]);
    await repeatSpecies();
    await pressButton(/^Just started/);

    await pressButton("Undo");

    expect(await readStoredTrips(services)).toEqual([PAST_TRIP]);
  });
});

describe("a trip that has been open for 18 hours", () => {
  const overdueTrip = createTrip({ start: "15:02", end: null, entries: [{ time: "16:00" }] });

  test("prompts for its end on Day", async () => {
    await launchWithTrips([overdueTrip]);

    expect(screen.getByRole("button", { name: "When did your trip end?, River" })).toBeOnTheScreen();
  });

  test("is still live one minute earlier", async () => {
    await launchWithTrips([overdueTrip], { now: NOW_MS - 60_000 });

    expect(screen.getByText("Out now · 17 h 59 min")).toBeOnTheScreen();
  });

  test("gives a new entry no default time", async () => {
    await launchLog([overdueTrip]);
    await pressButton(/show trip$/);

    await pressButton("Catch or sighting");

    expect(screen.getByLabelText("Time")).toHaveDisplayValue("");
  });

  test("is absent from the comparisons", async () => {
    await launchLog([overdueTrip]);

    await pressControl("tab", "What works");

    expect(screen.getByText(/^Finish a trip or add a past one/)).toBeOnTheScreen();
  });

  test("joins the comparisons once it has an end", async () => {
    await launchLog([overdueTrip]);
    await pressButton("Set end time");

    await saveFields({ "End time": "702" });
    await pressControl("tab", "What works");

    expect(screen.getByLabelText("3 stars: 0.25 an hour, from 1 trip · 1 in 4 h")).toBeOnTheScreen();
  });
});
