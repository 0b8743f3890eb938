export const MAX_FILE_SIZE_MB = 50;
/** Applies to a file, and again to the documents that are unzipped from it. */
export const MAX_FILE_BYTE_COUNT = MAX_FILE_SIZE_MB * 1024 * 1024;
export const MAX_WAYPOINT_COUNT = 20_000;
