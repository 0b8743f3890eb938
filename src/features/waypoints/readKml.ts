import type { TNode } from "txml/txml";

import type { TaskOptions } from "@/utils/TaskOptions";

import type { WaypointCollector } from "./createWaypointCollector";
import { extractElements } from "./extractElements";
import { MAX_WAYPOINT_COUNT } from "./importLimits";
import { parseDecimalPosition } from "./parseDecimalPosition";
import { processInBatches } from "./processInBatches";
import type { PositionResult } from "./Waypoint";
import { getAttribute, getLocalName, getText, indexChildren, listDescendants, parseElement } from "./xmlNodes";

const SHAPE_TAG_PATTERN = /[<:](?:LineString|LinearRing|Polygon|Track|Model)[\s/>]/;
const NAME_FIELD_PATTERN = /name$|^(?:title|label)$/i;
/** Longitude, latitude and altitude. */
const MAX_TUPLE_LENGTH = 3;

/** Throws above `MAX_WAYPOINT_COUNT`. */
function countPoints(xml: string): number {
  return extractElements(xml, "Point", MAX_WAYPOINT_COUNT).length;
}

function parsePoint(point: TNode): PositionResult {
  const tupleText = getText(indexChildren(point).get("coordinates")) ?? "";
  const values = tupleText.split(/\s*,\s*|\s+/);
  // More values are decimal commas or a second tuple.
  if (values.length > MAX_TUPLE_LENGTH) return { ok: false, errorCode: "coordinatesUnreadable" };
  const [lonText, latText] = values;
  return parseDecimalPosition(latText, lonText);
}

/** GIS software writes the name to a `Data` or `SimpleData` field, and an HTML table to the description. */
function listNameTexts(placemark: TNode): (string | undefined)[] {
  const children = indexChildren(placemark);
  const name = getText(children.get("name"));
  if (name) return [name];

  const fieldTexts = listDescendants(children.get("ExtendedData"))
    .filter((field) => NAME_FIELD_PATTERN.test(getAttribute(field, "name") ?? ""))
    .map((field) => getText(indexChildren(field).get("value") ?? field));
  const description = getText(children.get("description"));
  return [...fieldTexts, getText(children.get("address")), description?.includes("<") ? undefined : description];
}

function readPlacemark(placemarkXml: string, collector: WaypointCollector): void {
  // A shape is not parsed, because a track can have an element for each of its positions.
  if (SHAPE_TAG_PATTERN.test(placemarkXml) && countPoints(placemarkXml) === 0) {
    collector.addSkippedShape();
    return;
  }
  const placemark = parseElement(placemarkXml);
  const nameTexts = listNameTexts(placemark);
  const points = listDescendants(placemark).filter((element) => getLocalName(element) === "Point");
  if (points.length === 0) collector.addWaypoint(nameTexts, { ok: false, errorCode: "coordinatesMissing" });
  for (const point of points) collector.addWaypoint(nameTexts, parsePoint(point));
}

/** Reads each point of the placemarks of a KML document, at any depth. */
export async function readKml(xml: string, collector: WaypointCollector, taskOptions: TaskOptions): Promise<void> {
  const pointCount = countPoints(xml);
  if (pointCount === 0 && xml.includes("NetworkLink>")) collector.setEmptyErrorCode("onlyNetworkLinks");
  const placemarkXmls = extractElements(xml, "Placemark", Infinity);
  await processInBatches(placemarkXmls, taskOptions, (placemarkXml) => readPlacemark(placemarkXml, collector));
}
