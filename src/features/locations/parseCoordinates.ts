import type { CoordinatesResult } from "./CoordinatesResult";
import { getDistanceKm } from "./getDistanceKm";
import { parseCoordinatePair } from "./parseCoordinatePair";
import { parseMapLink } from "./parseMapLink";

const MAX_TEXT_LENGTH = 2000;
/** Covers the rounding between two notations of one position. */
const SAME_POSITION_TOLERANCE_KM = 0.03;

const LINK_PATTERN = /\b(?:https?:\/\/|geo:)[^\s<>]+/gi;
/** The start of a link as an address bar shows it, without its scheme. */
const BARE_LINK_PATTERN = /^(?=(?:[a-z]+\.)+[a-z]+\/)/i;
/** Distinguishes coordinates within a message from its dates, times and measurements. */
const COORDINATE_HINT_PATTERN = /\d[.,]\d{3}|\d[.,]\d+[,;] ?[-−]?\d+[.,]\d|[NS].*\d.*[EW]/;

/** Returns the result for each line of a message that can hold coordinates, without a caption such as "Camp:". */
function parseMessageLines(message: string): CoordinatesResult[] {
  return message
    .split(/[\r\n]+/)
    .filter((line) => COORDINATE_HINT_PATTERN.test(line))
    .map((line) => {
      const hasAxisLabel = /\b(?:lat|latitude|lon|long|lng|longitude)\b\W*:/i.test(line);
      return parseCoordinatePair(hasAxisLabel ? line : line.replace(/^.*: /, ""));
    });
}

/**
 * Reads one position from copied text: a coordinate pair, a map link, or a shared message that has either on a line.
 * Text with more than one reading is an error.
 */
export function parseCoordinates(text: string): CoordinatesResult {
  if (text.length > MAX_TEXT_LENGTH) return { ok: false, errorCode: "textTooLong" };
  const message = text.trim().replace(BARE_LINK_PATTERN, "https://");
  if (message === "") return { ok: false, errorCode: "emptyText" };

  const pairResult = parseCoordinatePair(message);
  if (pairResult.ok) return pairResult;

  const linkResults = (message.match(LINK_PATTERN) ?? []).map(parseMapLink);
  const results = [...linkResults, ...parseMessageLines(message.replace(LINK_PATTERN, "\n"))];
  const [position, ...otherPositions] = results.filter((result) => result.ok);
  if (position === undefined) return linkResults[0] ?? pairResult;

  const isUnique = otherPositions.every((other) => getDistanceKm(position, other) <= SAME_POSITION_TOLERANCE_KM);
  return isUnique ? position : { ok: false, errorCode: "multiplePositions" };
}
