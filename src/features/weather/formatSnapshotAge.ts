import { formatAge } from "@/utils/formatDuration";

import type { WeatherSnapshot } from "./WeatherSnapshot";

/** Returns "Updated 4 min ago". */
export function formatSnapshotAge({ fetchedAt }: WeatherSnapshot, nowMs: number): string {
  return `Updated ${formatAge(nowMs - Date.parse(fetchedAt))}`;
}
