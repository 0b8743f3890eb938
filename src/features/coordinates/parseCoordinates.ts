import type { CoordinatesResult } from "./CoordinatesResult";
import { getDistanceKm } from "./getDistanceKm";
import { parseMapLink } from "./parseMapLink";
import { parsePlainText } from "./parsePlainText";

export const MAX_TEXT_LENGTH = 2000;
/** Covers the rounding between two notations of one position. */
const SAME_POSITION_TOLERANCE_KM = 0.03;

/** A scheme, or a host name as an address bar shows it. */
const LINK_START = String.raw`\b(?:https?://|geo:)|(?<![\w.-])(?:[\w-]+\.)+[a-z]{2,}[/?]`;
/** A typed link can have a space inside its pair: "?q=45.5, -122.6". */
const LONGITUDE_AFTER_SPACE = String.raw`(?<=[=:]-?[\d.]{1,20},) -?\d[^\s<>]*`;
const LINK_PATTERN = new RegExp(String.raw`(?:${LINK_START})[^\s<>]+(?:${LONGITUDE_AFTER_SPACE})?`, "gi");
/** A word on a line of its own, so the numbers around a link are read as parts of a message. */
const LINK_PLACEHOLDER = "\nLINK\n";

/** A failed result is never ignored, because it can be the position that the user meant. */
function selectPosition(results: CoordinatesResult[]): CoordinatesResult | undefined {
  const positions = results.filter((result) => result.ok);
  const position = positions.find(({ isViewCenter }) => !isViewCenter) ?? positions[0];
  if (position === undefined) return results[0];
  const isUnique = positions.every((other) => getDistanceKm(position, other) <= SAME_POSITION_TOLERANCE_KM);
  if (!isUnique) return { ok: false, errorCode: "multiplePositions" };
  return positions.length === results.length ? position : { ok: false, errorCode: "ambiguousContext" };
}

/**
 * Reads one position from copied text, in time proportional to its length:
 *
 * 1. A link gives its marker or destination, or else the centre of its view (`MAP_LINK_FORMATS`).
 * 2. Words, punctuation and line breaks split the other text into runs of notation (`splitIntoRuns`). Two labels or
 *    directions on lines of their own stay with their angles.
 * 3. A run is a position if it is two angles in exactly one way (`parseRun`). Labels and directions count only if both
 *    angles have one on the same side. Without them, latitude is first and the signs decide.
 * 4. The text is refused if a heading or an unpaired marker can contradict that reading, or if anything else in it
 *    resembles a different position.
 */
export function parseCoordinates(text: string): CoordinatesResult {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, errorCode: "textTooLong" };
  if (text.trim() === "") return { ok: false, errorCode: "emptyText" };

  const linkResults = (text.match(LINK_PATTERN) ?? []).map(parseMapLink);
  const results = [
    ...linkResults.filter((result) => result.ok || result.errorCode !== "linkWithoutCoordinates"),
    ...parsePlainText(text.replace(LINK_PATTERN, LINK_PLACEHOLDER)),
  ];
  return selectPosition(results) ?? linkResults[0] ?? { ok: false, errorCode: "unrecognizedFormat" };
}
