import { screen } from "@testing-library/react-native";

import { launchBackupScreen, pressButtonAndWait } from "@tests/support/backupActions";
import { restartApp } from "@tests/support/launchApp";
import { createTrips } from "@tests/support/logFixtures";
import { openTab, pressButton } from "@tests/support/userActions";

test("shares one JSON file that is named after the local date and time", async () => {
  const { files } = await launchBackupScreen();

  await pressButtonAndWait("Back up now");

  expect(files.sharedFiles).toMatchObject([
    { fileName: "moonwake-backup-2027-10-17-1102.json", mimeType: "application/json" },
  ]);
});

test("the Settings row shows the date of the last backup after a restart", async () => {
  const services = await launchBackupScreen();
  await pressButtonAndWait("Back up now");

  await restartApp(services);
  await openTab("Settings");

  expect(screen.getByRole("button", { name: "Backup and import, Last backup Oct 17, 2027" })).toBeOnTheScreen();
});

test("Undo reverts the date of the last backup", async () => {
  await launchBackupScreen({ settings: { lastBackupTimeMs: Date.parse("2027-03-02T20:00:00Z") } });
  await pressButtonAndWait("Back up now");

  await pressButton("Undo");

  expect(screen.getByText("Last backup Mar 2, 2027")).toBeOnTheScreen();
});

describe.each([
  ["the share sheet", ({ files }) => (files.shareTextFile = () => Promise.reject(new Error("Fake share failed")))],
  ["a read of the log", ({ storage }) => (storage.failsReads = true)],
])("when %s fails", (_description, injectFailure) => {
  beforeEach(async () => {
    injectFailure(await launchBackupScreen());
    await pressButtonAndWait("Back up now");
  });

  test("renders a failure message", () => {
    expect(screen.getByText(/^Couldn’t make a backup/)).toBeOnTheScreen();
  });

  test("records no backup", () => {
    expect(screen.getByText("No backup yet")).toBeOnTheScreen();
  });
});

test("a cancelled backup shares no file", async () => {
  const { files } = await launchBackupScreen({ trips: createTrips(200) });
  await pressButton("Back up now");

  await pressButtonAndWait("Cancel");

  expect(files.sharedFiles).toEqual([]);
});

test("renders the counts of the unreadable records that a backup omits", async () => {
  await launchBackupScreen({ storedEntries: { "moonwake/locations/pond": "{", "moonwake/trips/trip": "{" } });

  await pressButtonAndWait("Back up now");

  expect(screen.getByText("New backups leave out 1 place and 1 trip")).toBeOnTheScreen();
});
