import { XMLParser } from "fast-xml-parser";

import { findChild } from "./xmlNodes";

/** The key of a `name` element whose namespace prefix differs from that of the root. */
export const FOREIGN_NAME_ELEMENT = "foreignName";

const CDATA_OR_BARE_AMPERSAND_PATTERN = /<!\[CDATA\[[^]*?(?:\]\]>|$)|&(?!#?\w+;)/g;

/** Some exporters write `&` unescaped in names and links. */
function escapeBareAmpersands(xml: string): string {
  return xml.replace(CDATA_OR_BARE_AMPERSAND_PATTERN, (match) => (match === "&" ? "&amp;" : match));
}

function getElementKey(tagName: string, rootPrefix: string): string {
  const localName = tagName.slice(tagName.indexOf(":") + 1);
  const isForeignName = tagName.endsWith(":name") && tagName !== `${rootPrefix}name`;
  return isForeignName ? FOREIGN_NAME_ELEMENT : localName;
}

/**
 * Returns the `gpx` element without namespace prefixes. `rootPrefix` is its prefix with the colon, or "".
 * Throws if `xml` is not well formed.
 */
export function parseRootElement(xml: string, rootPrefix: string): unknown {
  const parser = new XMLParser({
    ignoreAttributes: false,
    transformTagName: (tagName) => getElementKey(tagName, rootPrefix),
    transformAttributeName: (attributeName) => attributeName.replace(/^@_.*:/, "@_"),
    // Keeps a name such as "007" as text.
    parseTagValue: false,
    // Keeps the space between text and an adjacent CDATA section.
    trimValues: false,
    // Enables numeric character references.
    htmlEntities: true,
  });
  // The second argument turns on validation, without which a truncated document parses.
  return findChild(parser.parse(escapeBareAmpersands(xml), { allowBooleanAttributes: false }), "gpx");
}
