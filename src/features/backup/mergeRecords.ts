type VersionedRecord = { id: string; updatedAt: string };

/** Assigns each record of a backup to one of four groups. */
export type RecordMerge<Data> = {
  addedRecords: Data[];
  /** Each replaces the local record with its `id`. */
  updatedRecords: Data[];
  /** The number of records whose local version differs and is retained. */
  retainedCount: number;
  unchangedCount: number;
};

/** Matches records by `id`, and prefers the one with the later `updatedAt`. */
export function mergeRecords<Data extends VersionedRecord>(
  localRecords: readonly Data[],
  backupRecords: readonly Data[],
): RecordMerge<Data> {
  const localTimesMs = new Map(localRecords.map(({ id, updatedAt }) => [id, Date.parse(updatedAt)]));
  const merge: RecordMerge<Data> = { addedRecords: [], updatedRecords: [], retainedCount: 0, unchangedCount: 0 };
  for (const record of backupRecords) {
    const localTimeMs = localTimesMs.get(record.id);
    const backupTimeMs = Date.parse(record.updatedAt);
    if (localTimeMs === undefined) merge.addedRecords.push(record);
    else if (backupTimeMs > localTimeMs) merge.updatedRecords.push(record);
    else if (backupTimeMs < localTimeMs) merge.retainedCount += 1;
    else merge.unchangedCount += 1;
  }
  return merge;
}

export function listChangedRecords<Data>({ addedRecords, updatedRecords }: RecordMerge<Data>): Data[] {
  return [...addedRecords, ...updatedRecords];
}
