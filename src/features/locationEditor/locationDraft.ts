import type { Axis, Hemisphere } from "@/features/coordinates/axes";
import { areCoordinatesEqual, type Coordinates } from "@/features/coordinates/Coordinates";
import type { CoordinateFormat } from "@/features/coordinates/formatCoordinates";
import { parseCoordinates } from "@/features/coordinates/parseCoordinates";
import type { Location } from "@/features/locations/Location";
import { parseLocationName } from "@/features/locations/parseLocationName";

import {
  type AngleDraft,
  type AngleField,
  BLANK_ANGLE_DRAFT,
  convertAngleDraft,
  createAngleDraft,
  isAngleDraftBlank,
  parseAngleDraft,
  setAngleField,
  setHemisphere,
} from "./angleDraft";

/** The unsaved input that the GPS, Manual and Map tabs share. `source` names the last to set the coordinates. */
export type LocationDraft = { name: string; lat: AngleDraft; lon: AngleDraft; source: Location["source"] };

export type LocationFields = Pick<Location, "name" | "lat" | "lon" | "source">;

type FieldEdit = { axis: Axis; format: CoordinateFormat; field: AngleField; text: string };

const BLANK_DRAFT: LocationDraft = { name: "", lat: BLANK_ANGLE_DRAFT, lon: BLANK_ANGLE_DRAFT, source: "manual" };

export function setDraftCoordinates(
  draft: LocationDraft,
  { lat, lon }: Coordinates,
  source: Location["source"],
): LocationDraft {
  return { ...draft, lat: createAngleDraft(lat, "lat"), lon: createAngleDraft(lon, "lon"), source };
}

/** A whole position pasted into one field sets both axes. A keystroke never does, because more digits may follow. */
export function setDraftField(draft: LocationDraft, { axis, format, field, text }: FieldEdit): LocationDraft {
  const angleDraft = convertAngleDraft(draft[axis], axis, format);
  const isKeystroke = Math.abs(text.length - angleDraft[field].length) === 1;
  const pasteResult = isKeystroke ? null : parseCoordinates(text);
  if (pasteResult?.ok) return setDraftCoordinates(draft, pasteResult, "manual");
  return { ...draft, [axis]: setAngleField(angleDraft, axis, field, text), source: "manual" };
}

export function setDraftHemisphere(draft: LocationDraft, axis: Axis, hemisphere: Hemisphere): LocationDraft {
  return { ...draft, [axis]: setHemisphere(draft[axis], axis, hemisphere), source: "manual" };
}

/** `original` is the location being edited, or `null` for a new one. */
export function createLocationDraft(original: LocationFields | null): LocationDraft {
  if (original === null) return BLANK_DRAFT;
  return setDraftCoordinates({ ...BLANK_DRAFT, name: original.name }, original, original.source);
}

function hasCoordinateInput({ lat, lon }: LocationDraft): boolean {
  return !isAngleDraftBlank(lat) || !isAngleDraftBlank(lon);
}

/** Returns `null` while either axis is incomplete or invalid. */
export function getDraftCoordinates(draft: LocationDraft): Coordinates | null {
  const latitude = parseAngleDraft(draft.lat, "lat");
  const longitude = parseAngleDraft(draft.lon, "lon");
  return latitude.ok && longitude.ok ? { lat: latitude.angleDeg, lon: longitude.angleDeg } : null;
}

export function isDraftAt(draft: LocationDraft, coordinates: Coordinates | null): boolean {
  const draftCoordinates = getDraftCoordinates(draft);
  return draftCoordinates !== null && coordinates !== null && areCoordinatesEqual(draftCoordinates, coordinates);
}

/** Sets blank coordinates, or ones that came from `previousFix`. Typed, pinned and stored coordinates stay. */
export function applyGpsFix(draft: LocationDraft, fix: Coordinates, previousFix: Coordinates | null): LocationDraft {
  const isReplaceable = !hasCoordinateInput(draft) || isDraftAt(draft, previousFix);
  return isReplaceable ? setDraftCoordinates(draft, fix, "gps") : draft;
}

function hasOriginalCoordinates(draft: LocationDraft, original: LocationFields): boolean {
  return isDraftAt(draft, getDraftCoordinates(createLocationDraft(original)));
}

export function hasUnsavedChanges(draft: LocationDraft, original: LocationFields | null): boolean {
  if (original === null) return draft.name.trim() !== "" || hasCoordinateInput(draft);
  return draft.name !== original.name || !hasOriginalCoordinates(draft, original);
}

/** Returns the fields to store, or `null` if the draft is invalid. Unedited coordinates keep their value and source. */
export function parseLocationDraft(draft: LocationDraft, original: LocationFields | null): LocationFields | null {
  const nameResult = parseLocationName(draft.name);
  const coordinates = getDraftCoordinates(draft);
  if (!nameResult.ok || coordinates === null) return null;
  const isUnmoved = original !== null && hasOriginalCoordinates(draft, original);
  const { lat, lon, source } = isUnmoved ? original : { ...coordinates, source: draft.source };
  return { name: nameResult.name, lat, lon, source };
}
