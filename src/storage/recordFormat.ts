import * as v from "valibot";

/** Converts the data of one format version to that of the next. It may throw for data that it cannot convert. */
type Migration = (data: unknown) => unknown;

/** `migrations[0]` converts `firstVersion`, and each later one converts the version after that. */
export type RecordFormat<Data> = {
  schema: v.GenericSchema<unknown, Data>;
  /** The oldest readable version. It stays 1 for user data; a cache increments it to discard its entries. */
  firstVersion: number;
  migrations: readonly Migration[];
};

type DecodedRecord<Data> = { status: "valid"; data: Data } | { status: "invalid" | "newerVersion" };

const envelopeSchema = v.object({ version: v.pipe(v.number(), v.integer()), data: v.optional(v.unknown()) });
const jsonTextSchema = v.pipe(v.string(), v.parseJson());

/** Returns the version that this release writes. Appending a migration increments it. */
export function getCurrentVersion({ firstVersion, migrations }: RecordFormat<unknown>): number {
  return firstVersion + migrations.length;
}

/** Returns `data` in the envelope that every stored value uses. */
export function createEnvelope<Data>(format: RecordFormat<Data>, data: Data): { version: number; data: Data } {
  return { version: getCurrentVersion(format), data };
}

export function encodeRecord<Data>(format: RecordFormat<Data>, data: Data): string {
  return JSON.stringify(createEnvelope(format, data));
}

/** Migrates stored `text` to the current version of `format`, and validates the result. */
export function decodeRecord<Data>(format: RecordFormat<Data>, text: string): DecodedRecord<Data> {
  const json = v.safeParse(jsonTextSchema, text);
  return json.success ? decodeParsedRecord(format, json.output) : { status: "invalid" };
}

/** Like `decodeRecord`, for a `record` whose JSON is already parsed. */
export function decodeParsedRecord<Data>(format: RecordFormat<Data>, record: unknown): DecodedRecord<Data> {
  const envelope = v.safeParse(envelopeSchema, record);
  if (!envelope.success || envelope.output.version < format.firstVersion) return { status: "invalid" };
  const { version, data } = envelope.output;
  if (version > getCurrentVersion(format)) return { status: "newerVersion" };

  try {
    const pendingMigrations = format.migrations.slice(version - format.firstVersion);
    const migratedData = pendingMigrations.reduce((previousData, migrate) => migrate(previousData), data);
    return { status: "valid", data: v.parse(format.schema, migratedData) };
  } catch {
    return { status: "invalid" };
  }
}
