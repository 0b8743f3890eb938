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
  | "signConflict"
  | "axisConflict"
  | "multiplePositions"
  | "linkWithoutCoordinates";

export type CoordinatesResult = { ok: true; lat: number; lon: number } | { ok: false; errorCode: CoordinatesErrorCode };
