import type { CoordinatesResult } from "./CoordinatesResult";
import { getDistanceKm } from "./getDistanceKm";
import { parseCoordinatePair } from "./parseCoordinatePair";
import { parseMapLink } from "./parseMapLink";
import { parseMessagePairs } from "./parseMessagePairs";

export const MAX_TEXT_LENGTH = 2000;
/** Covers the rounding between two notations of one position. */
const SAME_POSITION_TOLERANCE_KM = 0.03;

const LINK_PATTERN = /\b(?:https?:\/\/|geo:)[^\s<>]+/gi;
/** The start of a link as an address bar shows it, without its scheme. */
const BARE_LINK_PATTERN = /^(?=(?:[a-z]+\.)+[a-z]+\/)/i;

/** A failed result is never ignored, because it can be the position that the user meant. */
function selectPosition(results: CoordinatesResult[]): CoordinatesResult | undefined {
  const positions = results.filter((result) => result.ok);
  const [position] = positions;
  if (position === undefined) return results[0];
  const isUnique = positions.every((other) => getDistanceKm(position, other) <= SAME_POSITION_TOLERANCE_KM);
  if (!isUnique) return { ok: false, errorCode: "multiplePositions" };
  return positions.length === results.length ? position : { ok: false, errorCode: "ambiguousContext" };
}

/**
 * Reads one position from copied text: a coordinate pair, a map link, or a shared message that contains either.
 * Text with more than one reading is an error.
 */
export function parseCoordinates(text: string): CoordinatesResult {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, errorCode: "textTooLong" };
  const message = text.trim().replace(BARE_LINK_PATTERN, "https://");
  if (message === "") return { ok: false, errorCode: "emptyText" };

  const pairResult = parseCoordinatePair(message);
  if (pairResult.ok) return pairResult;

  const linkResults = (message.match(LINK_PATTERN) ?? []).map(parseMapLink);
  const results = [
    ...linkResults.filter((result) => result.ok || result.errorCode !== "linkWithoutCoordinates"),
    ...parseMessagePairs(message.replace(LINK_PATTERN, "\n")),
  ];
  return selectPosition(results) ?? linkResults[0] ?? pairResult;
}
