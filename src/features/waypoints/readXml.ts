import type { TaskOptions } from "@/utils/TaskOptions";

import type { WaypointCollector } from "./createWaypointCollector";
import { readGpx } from "./readGpx";
import { readKml } from "./readKml";
import { WaypointFileError } from "./WaypointFileError";

/** Google Earth also opens KML that lacks the `kml` element. */
const KML_ROOT_NAMES = ["kml", "Document", "Folder", "Placemark"];

type Tag = { tagName: string; localName: string; isSelfClosing: boolean };

/** Returns the first start tag from `startIndex` onwards that is not in a comment. */
function findStartTag(xml: string, startIndex: number): Tag | null {
  const pattern = /<!--|<((?:[\w.-]+:)?([\w.-]+))([^<>]*)/g;
  pattern.lastIndex = startIndex;
  for (let match = pattern.exec(xml); match !== null; match = pattern.exec(xml)) {
    const [, tagName, localName = "", attributesText = ""] = match;
    if (tagName !== undefined) return { tagName, localName, isSelfClosing: attributesText.endsWith("/") };
    const commentEndIndex = xml.indexOf("-->", match.index);
    if (commentEndIndex === -1) return null;
    pattern.lastIndex = commentEndIndex;
  }
  return null;
}

/** Text may follow the root element, because some devices pad the last block of a file. */
function isRootClosed(xml: string, root: Tag): boolean {
  if (root.isSelfClosing) return true;
  const endTagIndex = xml.lastIndexOf(`</${root.tagName}`);
  if (endTagIndex === -1) return false;
  const textAfterName = xml.slice(endTagIndex + `</${root.tagName}`.length);
  return /^\s*>/.test(textAfterName) && findStartTag(xml, endTagIndex) === null;
}

/** Reads a GPX or KML document. Throws if it is neither, or is truncated. */
export async function readXml(xml: string, collector: WaypointCollector, taskOptions: TaskOptions): Promise<void> {
  const root = findStartTag(xml, 0);
  if (root === null) throw new WaypointFileError("xmlMalformed");
  const isGpx = root.localName === "gpx";
  if (!isGpx && !KML_ROOT_NAMES.includes(root.localName)) throw new WaypointFileError("formatUnsupported");
  if (!isRootClosed(xml, root)) throw new WaypointFileError("xmlMalformed");
  const readDocument = isGpx ? readGpx : readKml;
  await readDocument(xml, collector, taskOptions);
}
