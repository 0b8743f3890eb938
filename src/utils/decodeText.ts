import { TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

/** Decodes by the byte-order mark or XML declaration, and otherwise as UTF-8. Throws if `bytes` is invalid in it. */
export function decodeText(bytes: Uint8Array): string {
  return new TextDecoder(getEncoding(bytes, { defaultEncoding: "utf-8" }), { fatal: true }).decode(bytes);
}
