import type { Axis } from "./axes";
import type { AngleRangeErrorCode } from "./computeMagnitude";

export type CoordinatesErrorCode =
  | AngleRangeErrorCode
  | "emptyText"
  | "textTooLong"
  | "unrecognizedFormat"
  | "singleAngle"
  | "ambiguousSeparator"
  | "ambiguousSign"
  | "ambiguousContext"
  | "longitudeFirst"
  | "hemisphereMissing"
  | "hemisphereAmbiguous"
  | "hemisphereInHeading"
  | "signConflict"
  | "axisConflict"
  | "multiplePositions"
  | "linkWithoutCoordinates";

export type CoordinatesError = { ok: false; errorCode: CoordinatesErrorCode };

export type ParsedPosition = {
  ok: true;
  lat: number;
  lon: number;
  /** The axes that were written with neither a sign nor a hemisphere. A link has none. */
  unsignedAxes: Axis[];
  /** True if a link gave the centre of its view and no marker. */
  isViewCenter: boolean;
};

export type CoordinatesResult = ParsedPosition | CoordinatesError;
