export function wrapInKml(content: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Sample map</name>
${content}
</Document></kml>`;
}

/** `name` is inserted as XML, without escaping. */
export function buildPlacemarkXml(name: string, lat: number | string, lon: number | string): string {
  return `<Placemark><name>${name}</name><Point><coordinates>${lon},${lat},0</coordinates></Point></Placemark>\n`;
}

export const LINE_PLACEMARK_XML =
  "<Placemark><name>Trail</name><LineString><coordinates>1,2 3,4</coordinates></LineString></Placemark>\n";
