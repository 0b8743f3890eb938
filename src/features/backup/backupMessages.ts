import { MAX_LOCATION_COUNT } from "@/features/locations/Location";
import { getStartDate, MAX_TRIP_COUNT, type Trip } from "@/features/log/Trip";
import type { Settings } from "@/features/settings/Settings";
import { formatCount, formatInteger } from "@/utils/formatCount";
import { formatDate } from "@/utils/formatDate";

import { MAX_BACKUP_SIZE_MB } from "./Backup";
import type { RecordMerge } from "./mergeRecords";
import type { SettingsMerge } from "./mergeSettings";
import type { BackupErrorCode } from "./parseBackupFile";
import type { RestoreBlocker } from "./planRestore";

type Description = { title: string; message: string };

const FILE_NAME_HINT = "A backup’s name starts with “moonwake-backup”.";
const ANOTHER_COPY_MESSAGE = "Nothing was changed. Download or copy it again, or try another backup.";

export const FILE_ERROR_DESCRIPTIONS: Record<BackupErrorCode | "readFailed" | "storageReadFailed", Description> = {
  readFailed: {
    title: "Couldn’t open that file",
    message: "If it’s in cloud storage, download it to this phone first, then try again.",
  },
  storageReadFailed: {
    title: "Couldn’t read this phone’s own data",
    message: "Nothing was changed. Restart Moonwake and try again.",
  },
  fileEmpty: { title: "That file is empty", message: ANOTHER_COPY_MESSAGE },
  fileTooLarge: { title: `That file is over ${MAX_BACKUP_SIZE_MB} MB, so it isn’t a backup`, message: FILE_NAME_HINT },
  notBackup: {
    title: "That isn’t a Moonwake backup",
    message: `${FILE_NAME_HINT} If it’s zipped, unzip it first. For GPX, KML, KMZ or CSV waypoints, use Choose file under Import.`,
  },
  jsonMalformed: { title: "That backup is damaged or cut short", message: ANOTHER_COPY_MESSAGE },
  checksumMismatch: { title: "That backup is damaged or was edited", message: ANOTHER_COPY_MESSAGE },
  contentInvalid: { title: "Part of that backup is damaged", message: ANOTHER_COPY_MESSAGE },
  newerVersion: {
    title: "That backup is from a newer Moonwake",
    message: "Nothing was changed. Update the app, then restore it.",
  },
};

const SETTING_LABELS: Record<keyof Settings, string> = {
  activeLocationId: "active place",
  useCurrentLocation: "active place",
  tempUnit: "temperature unit",
  windUnit: "wind unit",
  pressureUnit: "pressure unit",
  lengthUnit: "distance unit",
  clock: "clock",
  coordFormat: "coordinate format",
  weekStart: "week start",
  widgetLocationId: "widget place",
  theme: "theme",
  remindersEnabled: "reminders",
  reminderLocationId: "reminder place",
  reminderOptions: "reminder options",
  bestDaysSearch: "best days search",
  comparedLocationIds: "compared places",
  maxWindKph: "wind limit",
  locationSortKey: "place order",
  lastBackupTimeMs: "last backup date",
};

export function describeBlocker(blocker: RestoreBlocker): Description {
  switch (blocker.errorCode) {
    case "localDataNewer":
      return {
        title: "This phone has data from a newer Moonwake",
        message: "Update the app first, so that the backup can’t replace it.",
      };
    case "tooManyLocations":
      return describeLimit("place", MAX_LOCATION_COUNT, blocker.excessCount);
    case "tooManyTrips":
      return describeLimit("trip", MAX_TRIP_COUNT, blocker.excessCount);
  }
}

function describeLimit(singularNoun: string, maxCount: number, excessCount: number): Description {
  return {
    title: `That would make more than ${formatCount(maxCount, singularNoun)}`,
    message: `Nothing was changed. Delete ${formatCount(excessCount, singularNoun)} that only this phone has, then restore again.`,
  };
}

/** Returns "2 to add · 1 already here". */
export function describeRecordMerge(merge: RecordMerge<unknown>): string {
  const parts = [
    { count: merge.addedRecords.length, text: "to add" },
    { count: merge.updatedRecords.length, text: "to update" },
    { count: merge.retainedCount, text: "kept as on this phone" },
    { count: merge.unchangedCount, text: "already here" },
  ].filter(({ count }) => count > 0);
  return parts.map(({ count, text }) => `${formatInteger(count)} ${text}`).join(" · ");
}

export function describeCurrentLocationMerge(merge: RecordMerge<unknown>): string {
  if (merge.addedRecords.length > 0) return "To add, with its options and last position";
  if (merge.updatedRecords.length > 0) return "Options to update";
  return merge.retainedCount > 0 ? "Kept as on this phone" : "Already here";
}

function formatSettingNames(names: readonly (keyof Settings)[]): string {
  return [...new Set(names.map((name) => SETTING_LABELS[name]))].join(", ");
}

export function describeSettingsMerge({ restoredNames, retainedNames }: SettingsMerge): string {
  const lines: string[] = [];
  if (restoredNames.length > 0) lines.push(`To update: ${formatSettingNames(restoredNames)}`);
  if (retainedNames.length > 0) lines.push(`Kept as on this phone: ${formatSettingNames(retainedNames)}`);
  return lines.length === 0 ? "Already here" : lines.join("\n");
}

export function describeEndedTrip(trip: Trip): Description {
  const dateText = formatDate(getStartDate(trip), "monthDayYear");
  const endText = trip.entries.length > 0 ? "at its last entry" : "when it started";
  return {
    title: "Only one trip can be open",
    message: `The backup’s open trip (${trip.location.name}, ${dateText}) will end ${endText}. You can correct that in the Log.`,
  };
}
