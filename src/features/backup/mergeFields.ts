import type { ChangeTimes } from "@/utils/ChangeTimes";

export const NEVER_SET_TIME_MS = -Infinity;

type Fields<Name extends string> = { values: Partial<Record<Name, unknown>>; changeTimesMs: ChangeTimes };

/** The fields whose values differ, by whether the backup's value or the local one applies. */
export type FieldMerge<Name> = { restoredNames: Name[]; retainedNames: Name[] };

/** A value without a change time is older than every timed change, and newer than a field that was never set. */
function getChangeTimeMs<Name extends string>({ values, changeTimesMs }: Fields<Name>, name: Name): number {
  return changeTimesMs[name] ?? (values[name] === undefined ? NEVER_SET_TIME_MS : 0);
}

/** Prefers the later change of each field, and the local value if neither is later. */
export function mergeFields<Name extends string>(
  names: readonly Name[],
  local: Fields<Name>,
  backup: Fields<Name>,
): FieldMerge<Name> {
  const merge: FieldMerge<Name> = { restoredNames: [], retainedNames: [] };
  for (const name of names) {
    if (JSON.stringify(local.values[name]) === JSON.stringify(backup.values[name])) continue;
    if (getChangeTimeMs(backup, name) > getChangeTimeMs(local, name)) merge.restoredNames.push(name);
    else merge.retainedNames.push(name);
  }
  return merge;
}

/** A name that `fields` lacks gets the value `undefined`, which removes that field when the result is spread. */
export function pickFields<Data extends object>(fields: Data, names: readonly (keyof Data)[]): Partial<Data> {
  const pickedFields: Partial<Data> = {};
  for (const name of names) pickedFields[name] = fields[name];
  return pickedFields;
}

export function pickChangeTimes(changeTimesMs: ChangeTimes, names: readonly string[]): ChangeTimes {
  return Object.fromEntries(Object.entries(changeTimesMs).filter(([name]) => names.includes(name)));
}
