import type { CoordinatesResult } from "./CoordinatesResult";
import { MAP_LINK_FORMATS, type PairReader, UNKNOWN_SITE_FORMAT } from "./mapLinkFormats";
import { parseCoordinatePair } from "./parsePlainText";

const SCHEME_PATTERN = /^(?:https?:\/\/)?(?:www\.)?/i;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?…)\]}'"”’*]{1,10}$/;

/** A search term is skipped, but an out-of-range marker must not fall back to the centre of the view. */
function readFirstPair(link: string, readers: PairReader[], isViewCenter: boolean): CoordinatesResult | null {
  for (const readPair of readers) {
    const pairText = readPair(link);
    if (pairText === undefined) continue;
    const result = parseCoordinatePair(pairText);
    if (result.ok) return { ...result, unsignedAxes: [], isViewCenter };
    if (result.errorCode.endsWith("OutOfRange")) return result;
  }
  return null;
}

/** Reads the coordinates written in a geo URI or a map URL. It makes no request, so it cannot expand a short link. */
export function parseMapLink(linkText: string): CoordinatesResult {
  const link = linkText
    .replace(SCHEME_PATTERN, "")
    .replace(TRAILING_PUNCTUATION_PATTERN, "")
    .replace(/%2C|, /gi, ",");
  const { markers, viewCenters } = MAP_LINK_FORMATS.find(({ pattern }) => pattern.test(link)) ?? UNKNOWN_SITE_FORMAT;
  const result = readFirstPair(link, markers, false) ?? readFirstPair(link, viewCenters, true);
  return result ?? { ok: false, errorCode: "linkWithoutCoordinates" };
}
