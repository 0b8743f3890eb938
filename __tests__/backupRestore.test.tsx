import { screen } from "@testing-library/react-native";

import { createNumberedLocations } from "@dev/createNumberedLocations";
import { createCurrentLocation } from "@dev/sampleBackup";
import { ANNECY, APIA, RIVER, SAMPLE_NOW, TROMSO } from "@dev/sampleData";
import { MIXED_GPX } from "@dev/sampleGpx";
import version1File from "@tests/fixtures/backupVersion1.json";
import {
  launchBackupScreen,
  pressButtonAndWait,
  previewBackup,
  readUserRecords,
  setPickedBackup,
  setPickedText,
  waitForTask,
} from "@tests/support/backupActions";
import { launchApp, waitForSynchronization } from "@tests/support/launchApp";
import { createTrip, createTrips, createWeather } from "@tests/support/logFixtures";
import { pressButton } from "@tests/support/userActions";

const REMINDER_BACKUP = {
  savedLocations: [RIVER],
  chosenSettings: { settings: { remindersEnabled: true, reminderLocationId: RIVER.id }, changeTimesMs: {} },
};

async function launchFromWelcome() {
  const services = await launchApp();
  await pressButton("Import or restore");
  return services;
}

test("a backup restores to an equal state on a new installation", async () => {
  const oldServices = await launchBackupScreen({
    locations: [
      { ...ANNECY, chosenTimeZone: "Europe/Zurich" },
      RIVER,
      createCurrentLocation({ preferredWinds: ["N"] }),
    ],
    settings: { activeLocationId: RIVER.id, theme: "red", windUnit: "kn" },
    trips: [
      createTrip({ note: "Brouillard épais", entries: [{ weather: createWeather("06:30") }] }),
      createTrip({ id: "open", start: "2027-10-17 07:00", end: null }),
    ],
  });
  await pressButtonAndWait("Back up now");
  screen.unmount();
  const newServices = await launchFromWelcome();

  setPickedText(newServices, oldServices.files.sharedFiles[0].text);
  await pressButtonAndWait("Restore a backup");
  await pressButtonAndWait("Restore");

  expect(readUserRecords(newServices)).toEqual(readUserRecords(oldServices));
});

test("a new installation lists Restore before Back up", async () => {
  await launchFromWelcome();

  const [firstButton] = screen.getAllByRole("button", { name: /^(Restore a backup|Back up now)$/ });

  expect(firstButton).toHaveAccessibleName("Restore a backup");
});

test("a restore from Welcome opens Day at the restored location", async () => {
  await previewBackup(await launchFromWelcome(), { savedLocations: [ANNECY] });

  await pressButtonAndWait("Restore");

  expect(screen.getByText(ANNECY.name)).toBeOnTheScreen();
});

describe("the preview", () => {
  test("counts the locations by their merge result", async () => {
    const services = await launchBackupScreen({ locations: [RIVER, ANNECY, { ...APIA, updatedAt: SAMPLE_NOW }] });

    await previewBackup(services, { savedLocations: [RIVER, { ...ANNECY, updatedAt: SAMPLE_NOW }, APIA, TROMSO] });

    expect(screen.getByText("1 to add · 1 to update · 1 kept as on this phone · 1 already here")).toBeOnTheScreen();
  });

  test("stores nothing when it is dismissed", async () => {
    const services = await launchFromWelcome();
    await previewBackup(services, { ...REMINDER_BACKUP, trips: [createTrip()] });

    await pressButtonAndWait("Back");

    expect(readUserRecords(services)).toEqual({});
  });

  test("reports a backup that would change nothing", async () => {
    await previewBackup(await launchBackupScreen(), { savedLocations: [RIVER] });

    expect(screen.getByText(/^There’s nothing to restore/)).toBeOnTheScreen();
  });

  test("names the open trip that will end", async () => {
    const services = await launchBackupScreen({ trips: [createTrip({ id: "local", end: null })] });

    await previewBackup(services, { trips: [createTrip({ end: null, entries: [{}] })] });

    expect(screen.getByText(/open trip \(River, Oct 16, 2027\) will end at its last entry/)).toBeOnTheScreen();
  });

  test("replaces Restore with a notice above the location limit", async () => {
    await previewBackup(await launchBackupScreen(), { savedLocations: createNumberedLocations(1000) });

    expect(screen.getByText("That would make more than 1,000 places")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Restore" })).toBeNull();
  });
});

test.each([
  ["empty.json", "", "That file is empty"],
  ["truncated.json", '{"format":"moonwake-backup","version":1,', "That backup is damaged or cut short"],
  ["invalid.json", '{"format":"moonwake-backup","version":1}', "Part of that backup is damaged"],
  ["edited.json", JSON.stringify(version1File).replace("29.33", "29.38"), "That backup is damaged or was edited"],
  ["newer.json", '{"format":"moonwake-backup","version":2}', "That backup is from a newer Moonwake"],
  ["waypoints.gpx", MIXED_GPX, /For GPX, KML, KMZ or CSV waypoints, use Choose file/],
])("renders the cause of the rejection of %s", async (fileName, text, expectedText) => {
  setPickedText(await launchFromWelcome(), text, fileName);

  await pressButtonAndWait("Restore a backup");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("attributes a failed read of storage to the device and not to the file", async () => {
  const services = await launchFromWelcome();
  services.storage.failsReads = true;

  await previewBackup(services, { savedLocations: [RIVER] });

  expect(screen.getByText("Couldn’t read this phone’s own data")).toBeOnTheScreen();
});

test("renders an error when a write fails", async () => {
  const services = await launchFromWelcome();
  await previewBackup(services, { savedLocations: [RIVER], trips: [createTrip()] });
  services.storage.shouldFailWrite = (key) => key.startsWith("moonwake/locations/");

  await pressButtonAndWait("Restore");

  expect(screen.getByText(/^Couldn’t finish/)).toBeOnTheScreen();
});

describe("cancellation", () => {
  test("a cancelled read opens no preview", async () => {
    await setPickedBackup(await launchFromWelcome(), { trips: createTrips(200) });
    await pressButton("Restore a backup");

    await pressButtonAndWait("Cancel");

    expect(screen.queryByText("Review backup")).toBeNull();
  });

  test("a cancelled restore stores nothing", async () => {
    const services = await launchFromWelcome();
    await previewBackup(services, { savedLocations: [RIVER], trips: createTrips(200) });
    await pressButton("Restore");

    await pressButtonAndWait("Cancel");

    expect(readUserRecords(services)).toEqual({});
  });

  test.each([
    ["completes", false, /^It was too late to cancel/],
    ["fails", true, /^Couldn’t finish/],
  ])("reports a restore that %s after a cancellation during its first write", async (_outcome, fails, expectedText) => {
    const services = await launchFromWelcome();
    await previewBackup(services, { savedLocations: [RIVER], trips: [createTrip()] });
    let finishWrite;
    jest.spyOn(services.storage, "multiSet").mockReturnValueOnce(new Promise((resolve) => (finishWrite = resolve)));
    services.storage.shouldFailWrite = () => fails;
    await pressButtonAndWait("Restore");

    await pressButton("Cancel");
    finishWrite();
    await waitForTask();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("restored reminders", () => {
  test("are scheduled when the permission is granted", async () => {
    const services = await launchFromWelcome();
    services.notifications.permission = "granted";
    await previewBackup(services, REMINDER_BACKUP);

    await pressButtonAndWait("Restore");
    await waitForSynchronization();

    expect(services.notifications.pendingNotifications.size).toBeGreaterThan(0);
  });

  test("offer the missing permission, and are scheduled once it is granted", async () => {
    const services = await launchFromWelcome();
    await previewBackup(services, REMINDER_BACKUP);
    await pressButtonAndWait("Restore");
    await waitForSynchronization();

    await pressButton("Allow");

    expect(services.notifications.pendingNotifications.size).toBeGreaterThan(0);
  });
});
