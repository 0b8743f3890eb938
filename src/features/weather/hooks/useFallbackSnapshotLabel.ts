import type { Coordinates } from "@/features/coordinates/Coordinates";
import { isFallback } from "@/features/weather/forecast/snapshotLabels";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";

import { useSnapshotLabel } from "./useSnapshotLabel";

/** Like `useSnapshotLabel`, but returns null if `snapshot` is fresh and near `position`. */
export function useFallbackSnapshotLabel(snapshot: WeatherSnapshot | null, position: Coordinates): string | null {
  const nowMs = useNowMs();
  return useSnapshotLabel(snapshot !== null && isFallback({ snapshot, position }, nowMs) ? snapshot : null, position);
}
