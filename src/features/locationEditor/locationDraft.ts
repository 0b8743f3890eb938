import { type Axis, AXIS_NAMES, type Hemisphere } from "@/features/coordinates/axes";
import { areCoordinatesEqual, type Coordinates } from "@/features/coordinates/Coordinates";
import type { ParsedPosition } from "@/features/coordinates/CoordinatesResult";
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
  getTypedHemisphere,
  isAngleDraftBlank,
  parseAngleDraft,
  setHemisphere,
} from "./angleDraft";

/**
 * Why an axis has its hemisphere. `position` means that it came with a whole position (stored, pinned, pasted or a fix),
 * and lasts until the degrees are edited. `default` means that nothing shows what the user meant.
 */
type HemisphereSource = "default" | "toggle" | "position";

/** The unsaved input that the GPS, Manual and Map tabs share. */
export type LocationDraft = Pick<Location, "name" | "chosenTimeZone"> & {
  lat: AngleDraft;
  lon: AngleDraft;
  hemisphereSources: Record<Axis, HemisphereSource>;
  /** The last tab to set the coordinates in this draft. */
  source: Location["source"];
  /** True while the coordinates are the centre of a pasted link's view. */
  isViewCenter: boolean;
};

export type LocationFields = Pick<Location, "name" | "lat" | "lon" | "source" | "chosenTimeZone">;

type FieldEdit = { axis: Axis; format: CoordinateFormat; field: AngleField; text: string };

const BLANK_DRAFT: LocationDraft = {
  name: "",
  lat: BLANK_ANGLE_DRAFT,
  lon: BLANK_ANGLE_DRAFT,
  hemisphereSources: { lat: "default", lon: "default" },
  source: "manual",
  isViewCenter: false,
};

export function setDraftCoordinates(
  draft: LocationDraft,
  { lat, lon }: Coordinates,
  source: Location["source"],
): LocationDraft {
  const angles = { lat: createAngleDraft(lat, "lat"), lon: createAngleDraft(lon, "lon") };
  return { ...draft, ...angles, hemisphereSources: { lat: "position", lon: "position" }, source, isViewCenter: false };
}

export function setPastedPosition(draft: LocationDraft, position: ParsedPosition): LocationDraft {
  const getSource = (axis: Axis): HemisphereSource => (position.unsignedAxes.includes(axis) ? "default" : "position");
  const hemisphereSources = { lat: getSource("lat"), lon: getSource("lon") };
  return { ...setDraftCoordinates(draft, position, "manual"), hemisphereSources, isViewCenter: position.isViewCenter };
}

function setDraftAngle(
  draft: LocationDraft,
  axis: Axis,
  angle: AngleDraft,
  hemisphereSource: HemisphereSource,
): LocationDraft {
  const hemisphereSources = { ...draft.hemisphereSources, [axis]: hemisphereSource };
  return { ...draft, [axis]: angle, hemisphereSources, source: "manual", isViewCenter: false };
}

/** Returns true if inserting or deleting one character converts `previousText` to `text`. */
function isKeystroke(previousText: string, text: string): boolean {
  const [shorter, longer] = text.length < previousText.length ? [text, previousText] : [previousText, text];
  if (longer.length !== shorter.length + 1) return false;
  return longer.split("").some((_, index) => longer.slice(0, index) + longer.slice(index + 1) === shorter);
}

/** A whole position pasted into one field sets both axes. A keystroke never does, because more digits may follow. */
export function setDraftField(draft: LocationDraft, { axis, format, field, text }: FieldEdit): LocationDraft {
  const angleDraft = convertAngleDraft(draft[axis], axis, format);
  const pasteResult = isKeystroke(angleDraft[field], text) ? null : parseCoordinates(text);
  if (pasteResult?.ok) return setPastedPosition(draft, pasteResult);

  const previousSource = draft.hemisphereSources[axis];
  const hemisphereSource = previousSource === "position" && field === "degrees" ? "default" : previousSource;
  return setDraftAngle(draft, axis, { ...angleDraft, [field]: text }, hemisphereSource);
}

export function setDraftHemisphere(draft: LocationDraft, axis: Axis, hemisphere: Hemisphere): LocationDraft {
  return setDraftAngle(draft, axis, setHemisphere(draft[axis], axis, hemisphere), "toggle");
}

/** `original` is the location being edited, or `null` for a new one. */
export function createLocationDraft(original: LocationFields | null): LocationDraft {
  if (original === null) return BLANK_DRAFT;
  const { name, chosenTimeZone } = original;
  return setDraftCoordinates({ ...BLANK_DRAFT, name, chosenTimeZone }, original, "manual");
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

/** Returns the axes that are north or east only by default. */
export function listUnsignedAxes(draft: LocationDraft): Axis[] {
  const coordinates = getDraftCoordinates(draft);
  return AXIS_NAMES.filter((axis) => {
    const isStated =
      draft.hemisphereSources[axis] !== "default" || getTypedHemisphere(draft[axis].degrees, axis) !== null;
    return !isStated && coordinates !== null && coordinates[axis] > 0;
  });
}

/** Sets blank coordinates, or ones that came from an earlier fix. Typed, pinned and stored coordinates stay. */
export function applyGpsFix(draft: LocationDraft, fix: Coordinates): LocationDraft {
  const isReplaceable = !hasCoordinateInput(draft) || draft.source === "gps";
  return isReplaceable ? setDraftCoordinates(draft, fix, "gps") : draft;
}

function hasOriginalCoordinates(draft: LocationDraft, original: LocationFields): boolean {
  return isDraftAt(draft, getDraftCoordinates(createLocationDraft(original)));
}

export function hasUnsavedChanges(draft: LocationDraft, original: LocationFields | null): boolean {
  if (draft.chosenTimeZone !== original?.chosenTimeZone) return true;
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
  return { name: nameResult.name, lat, lon, source, chosenTimeZone: draft.chosenTimeZone };
}
