import * as v from "valibot";

const envelopeSchema = v.object({ version: v.number(), data: v.optional(v.unknown()) });
const envelopeTextSchema = v.pipe(v.string(), v.parseJson(), envelopeSchema);

export type DecodedRecord<Data> = { status: "valid"; data: Data } | { status: "invalid" | "newerVersion" };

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
