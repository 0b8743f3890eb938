import { countGraphemes } from "unicode-segmenter/grapheme";

/** Counted in grapheme clusters, which are what a user sees as characters. */
export const MAX_NAME_LENGTH = 40;
/** Bounds the stored size, because a cluster can hold any number of combining marks. The longest emoji has 15 units. */
const MAX_NAME_CODE_UNIT_COUNT = MAX_NAME_LENGTH * 16;

const INVISIBLE_TEXT_PATTERN = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u3164\ufe0f]*$/;
/** Matches an unpaired surrogate or a noncharacter, which a GPX export could not represent. */
const NON_XML_CHARACTER_PATTERN = /[\ud800-\udfff\ufffe\uffff]/gu;

export type NameErrorCode = "nameRequired" | "nameTooLong";

/** Trims `text`, removes invalid code points, and replaces each run of white space or control characters with a space. */
export function parseLocationName(text: string): { ok: true; name: string } | { ok: false; errorCode: NameErrorCode } {
  const name = text
    .replace(NON_XML_CHARACTER_PATTERN, "")
    .replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, " ")
    .trim();
  if (INVISIBLE_TEXT_PATTERN.test(name)) return { ok: false, errorCode: "nameRequired" };
  const isTooLong = name.length > MAX_NAME_CODE_UNIT_COUNT || countGraphemes(name) > MAX_NAME_LENGTH;
  return isTooLong ? { ok: false, errorCode: "nameTooLong" } : { ok: true, name };
}
