import type { TNode } from "txml/txml";
import * as v from "valibot";

import { locationSchema } from "@/features/locations/Location";
import { isKnownTimeZone } from "@/utils/timeZone";

import { getText, indexChildren } from "./xmlNodes";

const extensionSchema = v.object({
  ...v.pick(locationSchema, [
    "source",
    "isUS",
    "chosenTimeZone",
    "shootingHours",
    "preferredWinds",
    "tideStationId",
    "preferredTideStages",
  ]).entries,
  timeZone: v.optional(v.string()),
});

export type Extension = v.InferOutput<typeof extensionSchema>;

/** Returns NaN, which the schema rejects, unless the text consists of digits. */
function parseInteger(element: TNode | undefined): number {
  const text = getText(element) ?? "";
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

function parseList(element: TNode | undefined): string[] | undefined {
  return element && (getText(element)?.match(/\S+/g) ?? []);
}

/** Omits a zone that this release does not know, so that it is looked up when the location is opened. */
function parseTimeZone(element: TNode | undefined): string | undefined {
  const timeZone = getText(element);
  return timeZone !== undefined && isKnownTimeZone(timeZone) ? timeZone : undefined;
}

function parseShootingHours(element: TNode | undefined): Extension["shootingHours"] {
  if (element === undefined) return undefined;
  const children = indexChildren(element);
  return {
    minutesBeforeSunrise: parseInteger(children.get("minutesBeforeSunrise")),
    minutesAfterSunset: parseInteger(children.get("minutesAfterSunset")),
  };
}

/** Reads the `moonwake` element that `buildGpx` writes. Returns null if a value is invalid. */
export function parseExtension(element: TNode): Extension | null {
  const children = indexChildren(element);
  const result = v.safeParse(extensionSchema, {
    source: getText(children.get("source")),
    isUS: getText(children.get("isUS")) === "true",
    timeZone: parseTimeZone(children.get("timeZone")),
    chosenTimeZone: parseTimeZone(children.get("chosenTimeZone")),
    shootingHours: parseShootingHours(children.get("shootingHours")),
    preferredWinds: parseList(children.get("preferredWinds")),
    tideStationId: getText(children.get("tideStationId")),
    preferredTideStages: parseList(children.get("preferredTideStages")),
  });
  return result.success ? result.output : null;
}
