import { normalizeNumericText } from "@/utils/normalizeNumericText";

import type { Axis } from "./axes";
import type { CoordinatesErrorCode } from "./CoordinatesResult";
import { matchAngle } from "./matchAngle";
import { computeAngle, replaceDecimalCommas } from "./parseCoordinatePair";
import { standardizeNotation } from "./standardizeNotation";

/** `isUnsigned` is true if the text has neither a sign nor a hemisphere. */
export type AngleResult =
  { ok: true; angleDeg: number; isUnsigned: boolean } | { ok: false; errorCode: CoordinatesErrorCode };

/** Parses text that holds one angle of `axis` and nothing else. */
export function parseAngle(text: string, axis: Axis): AngleResult {
  const match = matchAngle(replaceDecimalCommas(standardizeNotation(normalizeNumericText(text))));
  if (match === null) return { ok: false, errorCode: text.trim() === "" ? "emptyText" : "unrecognizedFormat" };
  const result = computeAngle(match, axis);
  return result.ok ? { ...result, isUnsigned: match.sign === undefined && match.hemisphere === undefined } : result;
}
