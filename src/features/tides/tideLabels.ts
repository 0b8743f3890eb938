import type { TideStage } from "@/features/locations/Location";
import { formatTime, type TimeFormat } from "@/utils/formatTime";
import { formatHeight, type LengthUnit } from "@/utils/formatUnits";

import type { TideExtreme, TideExtremeKind } from "./TideExtreme";
import type { TideStation } from "./TideStation";

export const TIDE_KIND_LABELS: Record<TideExtremeKind, string> = { high: "High", low: "Low" };

export const TIDE_STAGE_LABELS: Record<TideStage, string> = {
  rising: "Rising tide",
  falling: "Falling tide",
  high: "Near high tide",
  low: "Near low tide",
};

export const NO_TIDE_EXTREMES_TEXT = "No high or low tide";
export const TIDE_DISCLAIMER_TEXT = "Tides are astronomical predictions. Not for navigation.";

/** Returns "Juneau", or "Bluff (estimate)" for an estimated station. */
export function formatStationName({ name, isEstimated }: TideStation): string {
  return isEstimated ? `${name} (estimate)` : name;
}

/** Returns "High 1.2 ft". */
export function formatExtremeHeight({ kind, heightM }: TideExtreme, lengthUnit: LengthUnit): string {
  return `${TIDE_KIND_LABELS[kind]} ${formatHeight(heightM, lengthUnit)}`;
}

/** Returns "High tide 11:12 AM, 1.2 ft". */
export function describeTideExtreme(extreme: TideExtreme, timeFormat: TimeFormat, lengthUnit: LengthUnit): string {
  const { kind, timeMs, heightM } = extreme;
  return `${TIDE_KIND_LABELS[kind]} tide ${formatTime(timeMs, timeFormat)}, ${formatHeight(heightM, lengthUnit)}`;
}
