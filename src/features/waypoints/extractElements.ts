import { WaypointFileError } from "./WaypointFileError";

/** Returns the index after the next `terminator`. */
function findEndIndex(xml: string, terminator: string, startIndex: number): number {
  const index = xml.indexOf(terminator, startIndex);
  if (index === -1) throw new WaypointFileError("xmlMalformed");
  return index + terminator.length;
}

/** Returns the index after the comment or CDATA section at `startIndex`, or after the `<!` of a declaration. */
function skipSection(xml: string, startIndex: number): number {
  const opening = xml.slice(startIndex, startIndex + "<![CDATA[".length);
  if (opening === "<![CDATA[") return findEndIndex(xml, "]]>", startIndex);
  if (opening.startsWith("<!--")) return findEndIndex(xml, "-->", startIndex);
  return startIndex + "<!".length;
}

/**
 * Returns the source text of each outermost element named `localName`, with any namespace prefix. Throws if one is
 * unclosed, or as soon as there are more than `maxCount`.
 *
 * Tracks can be nearly all of a file. On Hermes, `indexOf` passes over them about 10 times as fast as a regular
 * expression, and at least 100 times as fast as an XML parser.
 */
export function extractElements(xml: string, localName: string, maxCount: number): string[] {
  // Matches at the name in a tag. Captures the text of the tag before the name, and the text after it.
  const tagPattern = new RegExp(String.raw`(?<=(</?(?:[\w.-]+:)?))${localName}((?:[\s/][^<>]*)?>)`, "y");
  const elements: string[] = [];
  let depth = 0;
  let elementIndex = 0;
  let sectionIndex = xml.indexOf("<!");
  let nameIndex = xml.indexOf(localName);

  while (nameIndex !== -1) {
    if (sectionIndex !== -1 && sectionIndex < nameIndex) {
      const sectionEndIndex = skipSection(xml, sectionIndex);
      sectionIndex = xml.indexOf("<!", sectionEndIndex);
      if (nameIndex < sectionEndIndex) nameIndex = xml.indexOf(localName, sectionEndIndex);
      continue;
    }

    tagPattern.lastIndex = nameIndex;
    const match = tagPattern.exec(xml);
    if (match !== null) {
      const [, tagStart = "", tagEnd = ""] = match;
      if (depth === 0) elementIndex = nameIndex - tagStart.length;
      if (tagStart.startsWith("</")) depth -= 1;
      else if (!tagEnd.endsWith("/>")) depth += 1;
      if (depth < 0) throw new WaypointFileError("xmlMalformed");
      if (depth === 0) elements.push(xml.slice(elementIndex, tagPattern.lastIndex));
      if (elements.length > maxCount) throw new WaypointFileError("tooManyWaypoints");
    }
    nameIndex = xml.indexOf(localName, nameIndex + localName.length);
  }
  if (depth > 0) throw new WaypointFileError("xmlMalformed");
  return elements;
}
