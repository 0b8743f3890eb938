import * as v from "valibot";

import type { KeyValueStorage } from "@/services/KeyValueStorage";

const envelopeSchema = v.object({ version: v.number(), data: v.optional(v.unknown()) });
const envelopeTextSchema = v.pipe(v.string(), v.parseJson(), envelopeSchema);

type DecodedRecord<Data> = { status: "valid"; data: Data } | { status: "invalid" | "newerVersion" };

/** Serializes `data` in the envelope that every stored value uses. */
export function encodeRecord(version: number, data: unknown): string {
  return JSON.stringify({ version, data });
}

/** Validates stored text against the format `version` that this release reads and writes. */
export function decodeRecord<Schema extends v.GenericSchema>(
  text: string,
  version: number,
  schema: Schema,
): DecodedRecord<v.InferOutput<Schema>> {
  const envelope = v.safeParse(envelopeTextSchema, text);
  if (!envelope.success || envelope.output.version < version) return { status: "invalid" };
  if (envelope.output.version > version) return { status: "newerVersion" };
  const result = v.safeParse(schema, envelope.output.data);
  return result.success ? { status: "valid", data: result.output } : { status: "invalid" };
}

/**
 * Returns the data under `key`, or null if there is none, for a caller that is about to replace it. Unreadable text is
 * first copied to a key of its own. Rejects for a newer format version, which must not be replaced.
 */
export async function readRecordForUpdate<Schema extends v.GenericSchema>(
  storage: KeyValueStorage,
  { key, version, schema }: { key: string; version: number; schema: Schema },
  nowMs: number,
): Promise<v.InferOutput<Schema> | null> {
  const text = await storage.getItem(key);
  if (text === null) return null;
  const record = decodeRecord(text, version, schema);
  if (record.status === "valid") return record.data;
  if (record.status === "newerVersion") throw createNewerVersionError(key, version);
  await storage.setItem(`unreadable/${nowMs}/${key}`, text);
  return null;
}

export function createNewerVersionError(key: string, version: number): Error {
  return new Error(`The format version of ${key} is greater than ${version}`);
}
