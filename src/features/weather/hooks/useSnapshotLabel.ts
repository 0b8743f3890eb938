import type { Coordinates } from "@/features/coordinates/Coordinates";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { formatSnapshotLabel } from "@/features/weather/forecast/snapshotLabels";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";

/** Returns the age of `snapshot`, with its distance if it is a fallback for `position`. */
export function useSnapshotLabel(snapshot: WeatherSnapshot | null, position: Coordinates): string | null {
  const nowMs = useNowMs();
  const lengthUnit = useSetting("lengthUnit");
  return snapshot && formatSnapshotLabel([{ snapshot, position }], nowMs, lengthUnit);
}
