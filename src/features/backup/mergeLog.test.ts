import { createTrip, parseLocalTime } from "@tests/support/logFixtures";

import { mergeLog } from "./mergeLog";

function createNewerTrip(fields) {
  return createTrip({ ...fields, updatedAt: "2027-10-17T00:00:00.000Z" });
}

test("replaces an older local trip", () => {
  const backupTrip = createNewerTrip({ note: "Edited" });

  expect(mergeLog([createTrip()], [backupTrip]).updatedRecords).toEqual([backupTrip]);
});

test("retains a newer local trip", () => {
  const merge = mergeLog([createNewerTrip()], [createTrip({ entries: [{}] })]);

  expect(merge).toMatchObject({ updatedRecords: [], retainedCount: 1 });
});

test("keeps a local entry that the backup's newer trip lacks", () => {
  const localTrip = createTrip({ entries: [{ id: "local", time: "07:00" }] });
  const backupTrip = createNewerTrip({ entries: [{ id: "backup", time: "08:00" }] });

  const [trip] = mergeLog([localTrip], [backupTrip]).updatedRecords;

  expect(trip.entries.map(({ id }) => id)).toEqual(["local", "backup"]);
});

test("retains the local trip if one of its entries is outside the backup's newer trip", () => {
  const merge = mergeLog([createTrip({ entries: [{ time: "10:00" }] })], [createNewerTrip({ end: "09:00" })]);

  expect(merge).toMatchObject({ updatedRecords: [], retainedCount: 1 });
});

describe("open trips", () => {
  const localOpenTrip = createTrip({ id: "local", end: null });
  const backupOpenTrip = createTrip({ id: "backup", end: null, entries: [{ time: "07:00" }, { time: "08:15" }] });

  test("the backup's trip stays open if no local trip is open", () => {
    expect(mergeLog([createTrip()], [backupOpenTrip]).addedRecords).toEqual([backupOpenTrip]);
  });

  test("the backup's trip ends at its last entry if a local trip is open", () => {
    const { addedRecords } = mergeLog([localOpenTrip], [backupOpenTrip]);

    expect(addedRecords).toEqual([{ ...backupOpenTrip, endMs: parseLocalTime("08:15") }]);
  });

  test("the backup's trip stays open if the backup ends the local one", () => {
    const { addedRecords } = mergeLog([localOpenTrip], [backupOpenTrip, createNewerTrip({ id: "local" })]);

    expect(addedRecords).toEqual([backupOpenTrip]);
  });

  test("a newer edit of the local open trip stays open", () => {
    const backupTrip = createNewerTrip({ id: "local", end: null });

    expect(mergeLog([localOpenTrip], [backupTrip]).updatedRecords).toEqual([backupTrip]);
  });

  test("only the first of two open trips in a backup stays open", () => {
    expect(mergeLog([], [backupOpenTrip, localOpenTrip]).endedTrips).toEqual([localOpenTrip]);
  });
});
