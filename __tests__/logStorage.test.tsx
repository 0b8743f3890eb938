import { screen } from "@testing-library/react-native";

import { advanceTime } from "@tests/support/launchApp";
import { launchLog, launchWithTrips, readStoredTrips, saveFields } from "@tests/support/logActions";
import { createTrip, createTrips } from "@tests/support/logFixtures";
import { openTab, pressButton } from "@tests/support/userActions";

const TRIP = createTrip();
const OPEN_TRIP = createTrip({ id: "open", start: "2027-10-17 07:00", end: null, entries: [{}] });
const UNREADABLE_KEY = "moonwake/trips/unreadable";

test("start-up reads no trip but the open one", async () => {
  const { storage } = await launchWithTrips([...createTrips(20), OPEN_TRIP], {
    prepare(services) {
      jest.spyOn(services.storage, "getItem");
      jest.spyOn(services.storage, "multiGet");
    },
  });

  const readKeys = [...storage.getItem.mock.calls, ...storage.multiGet.mock.calls].flat(2);

  expect(readKeys.filter((key) => key.startsWith("moonwake/trips/"))).toEqual(["moonwake/trips/open"]);
});

test("the list mounts only the first rows of a long log", async () => {
  await launchLog(createTrips(500));
  await advanceTime(1000);

  expect(screen.getAllByText("Nothing this time").length).toBeLessThan(30);
});

describe.each([
  ["a corrupt record", JSON.stringify({ version: 1, data: { ...TRIP, startMs: "dawn" } }), "Couldn’t read 1 trip"],
  ["truncated JSON", JSON.stringify({ version: 1, data: TRIP }).slice(0, 60), "Couldn’t read 1 trip"],
  ["a newer version", JSON.stringify({ version: 2, data: TRIP }), "1 trip saved by a newer Moonwake"],
])("with %s", (_name, storedText, expectedNotice) => {
  function launchWithRecord() {
    return launchLog([TRIP], { prepare: ({ storage }) => storage.entries.set(UNREADABLE_KEY, storedText) });
  }

  test("the list has the readable trip", async () => {
    await launchWithRecord();

    expect(screen.getByText("1 trip · 4.5 hours")).toBeOnTheScreen();
  });

  test("the list explains the absent trip", async () => {
    await launchWithRecord();

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });

  test("starting a trip leaves the record unchanged", async () => {
    const { storage } = await launchWithRecord();

    await pressButton("Start trip");

    expect(storage.entries.get(UNREADABLE_KEY)).toBe(storedText);
  });
});

describe("after a failed read", () => {
  async function launchWithFailedRead() {
    const services = await launchWithTrips([TRIP]);
    services.storage.failsReads = true;
    await openTab("Log");
    services.storage.failsReads = false;
    return services;
  }

  test("Try again loads the trips", async () => {
    await launchWithFailedRead();

    await pressButton("Try again");

    expect(screen.getByText("1 trip · 4.5 hours")).toBeOnTheScreen();
  });

  test("starting a trip keeps the ones that were not read", async () => {
    const services = await launchWithFailedRead();

    await pressButton("Start trip");

    expect(await readStoredTrips(services)).toMatchObject([{ id: TRIP.id }, { endMs: null }]);
  });
});

describe("a failed write", () => {
  async function failToSaveEntry() {
    const services = await launchLog();
    services.storage.shouldFailWrite = () => true;
    await pressButton("Catch or sighting");
    await saveFields({ Species: "Coho" });
    return services;
  }

  test("of a repeat renders a message", async () => {
    const { storage } = await launchLog([OPEN_TRIP]);
    storage.shouldFailWrite = () => true;

    await pressButton("Catch or sighting");
    await pressButton("Log Steelhead");

    expect(screen.getByText(/^Couldn’t save to your log/)).toBeOnTheScreen();
  });

  test("of a form renders an alert", async () => {
    await failToSaveEntry();

    expect(screen.getByRole("alert")).toHaveTextContent(/^Couldn’t save to your log/);
  });

  test("of a form can be repeated without typing again", async () => {
    const services = await failToSaveEntry();
    services.storage.shouldFailWrite = () => false;

    await pressButton("Save");

    expect(await readStoredTrips(services)).toMatchObject([{ entries: [{ species: "Coho" }] }]);
  });

  test("of a deletion renders a message", async () => {
    const { storage } = await launchLog([TRIP]);
    storage.shouldFailWrite = () => true;
    await pressButton(/^River, Sat, Oct 16/);

    await pressButton("Delete trip");
    await pressButton("Delete");

    expect(screen.getByText(/^Couldn’t delete this trip/)).toBeOnTheScreen();
  });
});

test("a 201st entry is refused with the limit", async () => {
  await launchLog([createTrip({ start: "2027-10-17 07:00", end: null, entries: Array(200).fill({}) })]);

  await pressButton("Catch or sighting");
  await pressButton("Log Steelhead");

  expect(screen.getByText(/^A trip holds up to 200 entries/)).toBeOnTheScreen();
});

test("a 5,001st trip is refused before anything is typed", async () => {
  await launchLog(createTrips(5000));
  await advanceTime(1000);

  await pressButton("Add a past trip");

  expect(screen.getByText(/^The log holds up to 5,000 trips/)).toBeOnTheScreen();
});
