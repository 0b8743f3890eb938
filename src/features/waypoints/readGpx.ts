import type { TNode } from "txml/txml";

import type { TaskOptions } from "@/utils/TaskOptions";

import type { WaypointCollector } from "./createWaypointCollector";
import { extractElements } from "./extractElements";
import { MAX_WAYPOINT_COUNT } from "./importLimits";
import { parseDecimalPosition } from "./parseDecimalPosition";
import { parseExtension } from "./parseExtension";
import { processInBatches } from "./processInBatches";
import type { PositionResult } from "./Waypoint";
import { getAttribute, getText, indexChildren, parseElement } from "./xmlNodes";

const NAME_SOURCES = ["name", "desc", "cmt"];
const TRACK_OR_ROUTE_PATTERN = /[<:](?:trk|rte)[\s/>]/;

function parseWaypointElement(element: TNode, extensionsElement: TNode | undefined): PositionResult {
  const position = parseDecimalPosition(getAttribute(element, "lat"), getAttribute(element, "lon"));
  const extensionElement = extensionsElement && indexChildren(extensionsElement).get("moonwake");
  if (!position.ok || extensionElement === undefined) return position;
  const extension = parseExtension(extensionElement);
  return extension === null ? { ok: false, errorCode: "extensionInvalid" } : { ...position, extension };
}

/** Reads the `wpt` elements of a GPX 1.0 or 1.1 document. */
export async function readGpx(xml: string, collector: WaypointCollector, taskOptions: TaskOptions): Promise<void> {
  const waypointXmls = extractElements(xml, "wpt", MAX_WAYPOINT_COUNT);
  if (waypointXmls.length === 0 && TRACK_OR_ROUTE_PATTERN.test(xml)) collector.setEmptyErrorCode("onlyTracks");

  await processInBatches(waypointXmls, taskOptions, (waypointXml) => {
    const element = parseElement(waypointXml);
    const children = indexChildren(element);
    const nameTexts = NAME_SOURCES.map((localName) => getText(children.get(localName)));
    collector.addWaypoint(nameTexts, parseWaypointElement(element, children.get("extensions")));
  });
}
