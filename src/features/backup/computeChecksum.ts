import { str as updateChecksum } from "crc-32";

import { mapBatches } from "@/utils/mapBatches";
import type { TaskOptions } from "@/utils/TaskOptions";

/** The fields of a backup file that its checksum covers, before migration and validation. */
export type BackupContent = { createdAt: string; settings: unknown; locations: unknown[]; trips: unknown[] };

/**
 * Returns the CRC-32, as 8 hexadecimal digits, of the compact JSON of each value in `content`, in order. It is
 * independent of the file's encoding, indentation and line endings.
 */
export async function computeChecksum(content: BackupContent, taskOptions?: TaskOptions): Promise<string> {
  let checksum = 0;

  function addValues(values: readonly unknown[]): void {
    for (const value of values) checksum = updateChecksum(JSON.stringify(value), checksum);
  }

  addValues([content.createdAt, content.settings, ...content.locations]);
  await mapBatches(content.trips, addValues, taskOptions);
  return (checksum >>> 0).toString(16).padStart(8, "0");
}
