export type FileErrorCode =
  | "fileEmpty"
  | "fileTooLarge"
  | "archiveTooLarge"
  | "tooManyWaypoints"
  | "formatUnsupported"
  | "workbookUnsupported"
  | "backupUnsupported"
  | "encodingInvalid"
  | "xmlMalformed"
  | "archiveMalformed"
  | "quoteMalformed"
  | "columnsMissing"
  | "columnsAmbiguous"
  | "onlyTracks"
  | "onlyShapes"
  | "onlyNetworkLinks"
  | "noWaypoints";

/** `cause` is a library's exception. `rowNumber` is the one-based CSV row. */
export type FileErrorDetails = { cause?: unknown; rowNumber?: number };

/** Rejects a whole file. `parseWaypointFile` converts it to a result. */
export class WaypointFileError extends Error {
  readonly errorCode: FileErrorCode;
  readonly details: FileErrorDetails;

  constructor(errorCode: FileErrorCode, details: FileErrorDetails = {}) {
    super(`The waypoint file was rejected with errorCode ${errorCode}`);
    this.errorCode = errorCode;
    this.details = details;
  }
}

/** Returns the result of `operation`, and converts its exception to a `WaypointFileError` with `errorCode`. */
export function runOrRejectFile<Result>(errorCode: FileErrorCode, operation: () => Result): Result {
  try {
    return operation();
  } catch (cause) {
    throw new WaypointFileError(errorCode, { cause });
  }
}
