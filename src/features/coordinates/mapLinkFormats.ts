/** Returns text that can hold a coordinate pair, or `undefined` if `link` lacks that part. */
export type PairReader = (link: string) => string | undefined;

/** Each list of readers is in order of precedence. */
type MapLinkFormat = { pattern: RegExp; markers: PairReader[]; viewCenters: PairReader[] };

const NUMBER = String.raw`([-+]?[\d.]+(?:e[-+]?\d+)?)`;

/** Returns the decoded value of a query or fragment parameter. */
function getParameter(link: string, name: string): string | undefined {
  const query = link.replace(/^[^?#]*/, "").replace(/[?#]|&amp;/g, "&");
  const parameter = query.split("&").find((text) => text.startsWith(`${name}=`));
  return parameter === undefined ? undefined : (new URLSearchParams(parameter).get(name) ?? undefined);
}

function joinPair(latText: string | undefined, lonText: string | undefined): string | undefined {
  return latText === undefined || lonText === undefined ? undefined : `${latText}; ${lonText}`;
}

/** Reads values such as "45,-122", "loc:45.5,-122.6" and "45.5,-122.6(Label)". A link has no decimal commas. */
function createParameterReader(name: string): PairReader {
  return (link) =>
    getParameter(link, name)
      ?.replace(/^loc:|^ll[.:]|^.*@|\(.*$/g, "")
      .replace(",", ";");
}

function createParameterReaders(...names: string[]): PairReader[] {
  return names.map(createParameterReader);
}

/** `template` is a regular expression with `{lat}` and `{lon}`. It is applied to the link or to one parameter. */
function createTemplateReader(template: string, parameterName?: string): PairReader {
  const pattern = new RegExp(template.replace(/\{lat\}|\{lon\}/g, NUMBER), "i");
  const isLongitudeFirst = template.indexOf("{lon}") < template.indexOf("{lat}");
  return (link) => {
    const match = pattern.exec(parameterName === undefined ? link : (getParameter(link, parameterName) ?? ""));
    return isLongitudeFirst ? joinPair(match?.[2], match?.[1]) : joinPair(match?.[1], match?.[2]);
  };
}

/** Other parameters of an unknown site are unsafe to read, because some sites put longitude first. */
function readLabelledParameters(link: string): string | undefined {
  const latText = getParameter(link, "lat") ?? getParameter(link, "latitude");
  const lonText = getParameter(link, "lon") ?? getParameter(link, "lng") ?? getParameter(link, "longitude");
  return joinPair(latText, lonText);
}

function readOpenStreetMapMarker(link: string): string | undefined {
  return joinPair(getParameter(link, "mlat"), getParameter(link, "mlon"));
}

function readPathSegment(segment = ""): string | undefined {
  return createParameterReader("q")(`?q=${segment}`);
}

function readGoogleSearchTerm(link: string): string | undefined {
  return readPathSegment(/\/maps\/(?:place|search)\/([^/?]+)/.exec(link)?.[1]);
}

/** Reads the last stop of "/maps/dir/origin/destination/@view/data=". */
function readGoogleLastStop(link: string): string | undefined {
  const [stopsPath = ""] = link.replace(/^.*?\/maps\/dir\//, "").split(/\/@|\/am=|\/data=|\/?\?|\/$/);
  return readPathSegment(stopsPath.split("/").pop());
}

const GOOGLE_HOST = String.raw`^(?:\w+\.)?google\.[a-z.]+(?=[/?])`;

/** Patterns apply to a link without "https://" and "www.". The first format that matches is used. */
export const MAP_LINK_FORMATS: MapLinkFormat[] = [
  {
    // With a query, the path is the centre of a search or the placeholder "0,0".
    pattern: /^geo:.*[?&]q=/i,
    markers: createParameterReaders("q"),
    viewCenters: [createTemplateReader("^geo:(?![0.]+,[0.]+[?;]){lat},{lon}")],
  },
  { pattern: /^geo:/i, markers: [createTemplateReader("^geo:{lat},{lon}")], viewCenters: [] },
  {
    // The centre of a route's view is neither of its ends. In its data, "!1m" starts each stop.
    pattern: new RegExp(`${GOOGLE_HOST}.*(?:/maps/dir/|[?&]daddr=)`, "i"),
    markers: [
      ...createParameterReaders("destination", "daddr"),
      readGoogleLastStop,
      createTemplateReader("!2m2!1d{lon}!2d{lat}(?:!(?!1m)[^!?]*){0,20}(?:$|[?])"),
    ],
    viewCenters: [],
  },
  {
    pattern: new RegExp(GOOGLE_HOST, "i"),
    markers: [
      // Earlier matches belong to previously viewed results; the last is the selected one.
      createTemplateReader("^.*!3d{lat}!4d{lon}"),
      readGoogleSearchTerm,
      ...createParameterReaders("q", "query", "destination", "viewpoint"),
    ],
    viewCenters: [...createParameterReaders("ll", "center"), createTemplateReader("/@{lat},{lon}")],
  },
  {
    // "ll" is a pin only if "q" or "address" names it.
    pattern: /^(?:\w+\.)?maps\.apple\.com(?=[/?]).*[?&;](?:q|address)=/i,
    markers: createParameterReaders("destination", "daddr", "coordinate", "ll", "q"),
    viewCenters: createParameterReaders("center"),
  },
  {
    pattern: /^(?:\w+\.)?maps\.apple\.com[/?]/i,
    markers: createParameterReaders("destination", "daddr", "coordinate"),
    viewCenters: createParameterReaders("ll", "center"),
  },
  {
    pattern: /^(?:openstreetmap|osm)\.org\/directions/i,
    markers: [createTemplateReader(";{lat},{lon}$", "route"), ...createParameterReaders("to")],
    viewCenters: [],
  },
  {
    pattern: /^(?:openstreetmap|osm)\.org[/?#]/i,
    markers: [readOpenStreetMapMarker, readLabelledParameters, ...createParameterReaders("query")],
    viewCenters: [createTemplateReader("^[0-9.]+/{lat}/{lon}", "map")],
  },
  {
    pattern: /^osmand\.net[/?]/i,
    markers: [...createParameterReaders("pin"), readLabelledParameters],
    viewCenters: [createTemplateReader("#[0-9.]+/{lat}/{lon}")],
  },
  {
    pattern: /^(?:\w+\.)?waze\.com[/?]/i,
    markers: [...createParameterReaders("to", "ll", "latlng", "q"), readLabelledParameters],
    viewCenters: [],
  },
  {
    pattern: /^(?:\w+\.)?bing\.com[/?]/i,
    markers: [
      createTemplateReader("^point[.]{lat}_{lon}(?:_[^~]*)?$", "sp"),
      createTemplateReader("~pos[.]{lat}_{lon}(?:_[^~]*)?$", "rtp"),
      ...createParameterReaders("q", "where1"),
    ],
    viewCenters: [createTemplateReader("^{lat}~{lon}", "cp")],
  },
  { pattern: /^(?:caltopo|sartopo)\.com\//i, markers: [], viewCenters: createParameterReaders("ll") },
  { pattern: /^webmap\.onxmaps\.com\//i, markers: [], viewCenters: [createTemplateReader("#[0-9.]+/{lat}/{lon}")] },
  {
    pattern: /^gaiagps\.com\//i,
    markers: [createTemplateReader("^{lon}/{lat}", "popupLoc")],
    viewCenters: [createTemplateReader("^[0-9.]+/{lon}/{lat}", "loc"), readLabelledParameters],
  },
];

export const UNKNOWN_SITE_FORMAT: Omit<MapLinkFormat, "pattern"> = {
  markers: [readLabelledParameters],
  viewCenters: [],
};
