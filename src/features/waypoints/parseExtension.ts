import * as v from "valibot";

import { locationSchema } from "@/features/locations/Location";
import { isKnownTimeZone } from "@/utils/timeZone";

import { findChild, findChildText } from "./xmlNodes";

const extensionSchema = v.object({
  ...v.pick(locationSchema, ["source", "isUS", "shootingHours", "preferredWinds"]).entries,
  timeZone: v.optional(v.string()),
});

/** Returns NaN, which the schema rejects, unless `text` consists of digits. */
function parseInteger(text = ""): number {
  return /^\d+$/.test(text) ? Number(text) : NaN;
}

function splitList(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/**
 * Reads the `moonwake` element that `buildGpx` writes. Returns null if a value is invalid. Omits a zone that this
 * release does not know, so that it is looked up when the location is opened.
 */
export function parseExtension(element: unknown): v.InferOutput<typeof extensionSchema> | null {
  const timeZone = findChildText(element, "timeZone");
  const shootingHours = findChild(element, "shootingHours");
  const preferredWinds = findChildText(element, "preferredWinds");
  const result = v.safeParse(extensionSchema, {
    source: findChildText(element, "source"),
    isUS: findChildText(element, "isUS") === "true",
    ...(timeZone !== undefined && isKnownTimeZone(timeZone) && { timeZone }),
    ...(shootingHours !== undefined && {
      shootingHours: {
        minutesBeforeSunrise: parseInteger(findChildText(shootingHours, "minutesBeforeSunrise")),
        minutesAfterSunset: parseInteger(findChildText(shootingHours, "minutesAfterSunset")),
      },
    }),
    ...(preferredWinds !== undefined && { preferredWinds: splitList(preferredWinds) }),
  });
  return result.success ? result.output : null;
}
