import { useMemo } from "react";

import type { Location } from "@/features/locations/Location";
import { findCurrentConflict } from "@/features/planning/windows/findCurrentConflict";
import { CONFLICT_LABELS } from "@/features/planning/windows/windowLabels";
import { useSetting, useTimeFormat } from "@/features/settings/hooks/useSettings";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";
import type { ColorName } from "@/theme/palettes";
import { formatTimeRange } from "@/utils/formatTime";
import { areOverlapping, type TimeInterval } from "@/utils/timeInterval";

export type WindowMarker = { interval: TimeInterval; text: string; color: ColorName };

/** Describes `interval` under the current forecast. Returns null if it is absent, has ended or is on another date. */
export function useWindowMarker(
  location: Location,
  interval: TimeInterval | undefined,
  dateInterval: TimeInterval,
): WindowMarker | null {
  const snapshot = useWeatherSnapshot(location);
  const nowMs = useNowMs();
  const maxWindKph = useSetting("maxWindKph");
  const timeFormat = useTimeFormat(location.timeZone);
  return useMemo(() => {
    if (interval === undefined || interval.endMs <= nowMs || !areOverlapping(interval, dateInterval)) return null;
    const rangeText = formatTimeRange(interval, timeFormat);
    const conflict = findCurrentConflict(location, interval, { snapshot, nowMs, maxWindKph });
    return conflict === null
      ? { interval, text: `Best window ${rangeText}`, color: "wind" }
      : { interval, text: `${rangeText} is now ruled out · ${CONFLICT_LABELS[conflict]}`, color: "error" };
  }, [location, interval, dateInterval, snapshot, nowMs, maxWindKph, timeFormat]);
}
