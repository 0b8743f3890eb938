import type { CoordinatesResult } from "./CoordinatesResult";
import { parseCoordinatePair } from "./parseCoordinatePair";

/** Text that can hold a coordinate pair, or `undefined` where the link lacks that part. */
type Candidate = string | undefined;

const GOOGLE_PATTERN = /^https?:\/\/(?:\w+\.)?google\.[a-z.]+\//i;
const APPLE_PATTERN = /^https?:\/\/(?:\w+\.)?maps\.apple\.com[/?]/i;
const OPENSTREETMAP_PATTERN = /^https?:\/\/(?:www\.)?(?:openstreetmap|osm)\.org[/?#]/i;
const ROUTE_PATTERN = /\/maps\/dir\/|\/directions\b|[?&]daddr=/;

/** Returns the decoded value of a query or fragment parameter. */
function getParameter(link: string, name: string): Candidate {
  const query = link.replace(/^[^?#]*/, "").replace(/[?#]|&amp;/g, "&");
  return new URLSearchParams(query).get(name) ?? undefined;
}

function joinPair(latText: string | undefined, lonText: string | undefined): Candidate {
  return latText === undefined || lonText === undefined ? undefined : `${latText}; ${lonText}`;
}

function matchPair(text: string, pattern: RegExp): Candidate {
  const match = pattern.exec(text);
  return joinPair(match?.[1], match?.[2]);
}

/** Reads values such as "45,-122", "loc:45.5,-122.6" and "45.5,-122.6(Label)". A link has no decimal commas. */
function getPairParameters(link: string, names: string[]): Candidate[] {
  return names.map((name) =>
    getParameter(link, name)
      ?.replace(/^loc:|^.*@|\(.*$/g, "")
      .replace(",", ";"),
  );
}

function getGeoCandidates(link: string): Candidate[] {
  // With a query, the path is a placeholder or the centre of a search.
  if (getParameter(link, "q") !== undefined) return getPairParameters(link, ["q"]);
  return [matchPair(link, /^geo:([-+\d.]+),([-+\d.]+)/i)];
}

function getGoogleCandidates(link: string): Candidate[] {
  const searchSegment = /\/maps\/(?:place|search)\/([^/?]+)/.exec(link)?.[1] ?? "";
  return [
    // Earlier matches belong to previously viewed results; the last is the selected one.
    matchPair(link, /^.*!3d([-\d.]+)!4d([-\d.]+)/),
    ...getPairParameters(`?q=${searchSegment}`, ["q"]),
    ...getPairParameters(link, ["q", "query", "viewpoint", "ll", "center"]),
    matchPair(link, /\/@([-\d.]+),([-\d.]+)/),
  ];
}

function getOpenStreetMapCandidates(link: string): Candidate[] {
  return [
    joinPair(getParameter(link, "mlat"), getParameter(link, "mlon")),
    getLabelledPair(link),
    ...getPairParameters(link, ["query"]),
    matchPair(link, /[#&]map=[\d.]+\/([-\d.]+)\/([-\d.]+)/),
  ];
}

function getLabelledPair(link: string): Candidate {
  const latText = getParameter(link, "lat") ?? getParameter(link, "latitude");
  const lonText = getParameter(link, "lon") ?? getParameter(link, "lng") ?? getParameter(link, "longitude");
  return joinPair(latText, lonText);
}

/** Returns the candidates in order of precedence: a marker comes before the centre of the view. */
function getCandidates(link: string): Candidate[] {
  if (/^geo:/i.test(link)) return getGeoCandidates(link);
  // Some other sites put longitude first, so only their labelled parameters are safe to read.
  const isKnownSite = [GOOGLE_PATTERN, APPLE_PATTERN, OPENSTREETMAP_PATTERN].some((pattern) => pattern.test(link));
  if (!isKnownSite) return [getLabelledPair(link)];
  // The centre of a route's view is neither of its ends.
  if (ROUTE_PATTERN.test(link)) return getPairParameters(link, ["destination", "daddr"]);
  if (GOOGLE_PATTERN.test(link)) return getGoogleCandidates(link);
  if (APPLE_PATTERN.test(link)) return getPairParameters(link, ["coordinate", "ll", "q", "center"]);
  return getOpenStreetMapCandidates(link);
}

/** Reads the coordinates written in a geo URI or a map URL. It makes no request, so it cannot expand a short link. */
export function parseMapLink(link: string): CoordinatesResult {
  const results = getCandidates(link)
    .filter((candidate) => candidate !== undefined)
    .map(parseCoordinatePair);
  // A search term is skipped, but an out-of-range marker must not fall back to the centre of the view.
  const result = results.find((candidate) => candidate.ok || candidate.errorCode.endsWith("OutOfRange"));
  return result ?? { ok: false, errorCode: "linkWithoutCoordinates" };
}
