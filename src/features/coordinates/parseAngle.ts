import type { Axis } from "./axes";
import { type AngleResult, computeAngle } from "./computeAngle";
import { matchAngle } from "./matchAngle";
import { standardizeNotation } from "./standardizeNotation";
import { tokenizeText } from "./tokenizeText";

/** Parses text that holds one angle of `axis`, in any notation, and nothing else. */
export function parseAngle(text: string, axis: Axis): AngleResult {
  const tokens = tokenizeText(standardizeNotation(text.trim()));
  if (tokens.length === 0) return { ok: false, errorCode: "emptyText" };
  const match = matchAngle(tokens);
  return match === null ? { ok: false, errorCode: "unrecognizedFormat" } : computeAngle(match, axis);
}
