import { buildSampleText, parseContent } from "@tests/support/backupFixtures";
import { createTrip } from "@tests/support/logFixtures";

import { MAX_BACKUP_BYTE_COUNT } from "./Backup";
import { BackupSizeError } from "./buildBackupText";

jest.mock("./Backup", () => ({ ...jest.requireActual("./Backup"), MAX_BACKUP_BYTE_COUNT: 2000 }));

async function buildTextOfSize(byteCount) {
  const note = "Żółć 🎣";
  const paddingLength = byteCount - Buffer.byteLength(await buildSampleText({ trips: [createTrip({ note })] }));
  return buildSampleText({ trips: [createTrip({ note: note + "x".repeat(paddingLength) })] });
}

test("parseBackupFile accepts the largest file that buildBackupText returns", async () => {
  expect((await parseContent(await buildTextOfSize(MAX_BACKUP_BYTE_COUNT))).ok).toBe(true);
});

test("buildBackupText rejects one byte above the limit", async () => {
  await expect(buildTextOfSize(MAX_BACKUP_BYTE_COUNT + 1)).rejects.toThrow(BackupSizeError);
});

test("parseBackupFile returns fileTooLarge one byte above the limit", async () => {
  const result = await parseContent(`${await buildTextOfSize(MAX_BACKUP_BYTE_COUNT)} `);

  expect(result).toEqual({ ok: false, errorCode: "fileTooLarge" });
});
