/** The `format` field of a backup file. The waypoint import also uses it, to recognize a backup. */
export const BACKUP_FORMAT_NAME = "moonwake-backup";
