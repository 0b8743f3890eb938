import type { TideExtreme, TideExtremeKind } from "./TideExtreme";

export type TideOffset = { delayMs: number; heightRatio: number; addedHeightM: number };
export type TideOffsets = Record<TideExtremeKind, TideOffset>;

/** Converts an extreme of a reference station to that of a subordinate station. */
export function applyOffsets({ kind, timeMs, heightM }: TideExtreme, offsets: TideOffsets): TideExtreme {
  const { delayMs, heightRatio, addedHeightM } = offsets[kind];
  return { kind, timeMs: timeMs + delayMs, heightM: heightM * heightRatio + addedHeightM };
}

/** Converts an extreme of a subordinate station to that of its reference station. */
export function removeOffsets({ kind, timeMs, heightM }: TideExtreme, offsets: TideOffsets): TideExtreme {
  const { delayMs, heightRatio, addedHeightM } = offsets[kind];
  return { kind, timeMs: timeMs - delayMs, heightM: (heightM - addedHeightM) / heightRatio };
}
