import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Services } from "@/services/Services";
import { HOUR_MS } from "@/utils/durations";

/** `shareAsync` resolves when the share sheet closes, which can be before the receiver has read the file. */
export const RETENTION_MS = HOUR_MS;
/** Keeps the synchronous file calls out of the first render. */
export const CLEANUP_DELAY_MS = 5000;

/** The app's own entries, and the directories that expo-document-picker and expo-print write to. */
const USER_DATA_NAME_PATTERN = /^(moonwake-.*|DocumentPicker|Print)$/;

type SharedFile = {
  fileName: string;
  mimeType: string;
  /** Creates `destination`, by writing to it or by moving another file there. */
  writeFile(destination: File): void | Promise<void>;
};

/** Writes the file to the cache directory and opens the system share sheet with it. `startCacheCleanup` deletes it. */
export async function shareCachedFile({ fileName, mimeType, writeFile }: SharedFile): Promise<void> {
  // In a new directory, the file cannot replace one that a receiver has yet to read.
  const directory = new Directory(Paths.cache, `moonwake-${Date.now()}`);
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  await writeFile(file);
  await shareAsync(file.uri, { mimeType });
}

function deleteExpiredEntries(): void {
  for (const entry of Paths.cache.list()) {
    if (!USER_DATA_NAME_PATTERN.test(entry.name)) continue;
    const ageMs = Date.now() - (entry.info().modificationTime ?? 0);
    if (ageMs >= RETENTION_MS) entry.delete();
  }
}

/** Deletes the shared and picked files that are older than `RETENTION_MS`, after launch and after each resume. */
export function startCacheCleanup({ lifecycle, reportError }: Pick<Services, "lifecycle" | "reportError">): void {
  function scheduleCleanup(): void {
    setTimeout(() => {
      try {
        deleteExpiredEntries();
      } catch (error) {
        reportError(error);
      }
    }, CLEANUP_DELAY_MS);
  }

  scheduleCleanup();
  lifecycle.subscribeToResume(scheduleCleanup);
}
