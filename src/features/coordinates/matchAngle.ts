import { isInteger, isMarker, type Token, type TokenKind } from "./Token";

/** One angle as written. Its ranges are unchecked, and its label, sign and direction can contradict each other. */
export type AngleMatch = {
  label: Token | undefined;
  isLabelLeading: boolean;
  direction: Token | undefined;
  isDirectionLeading: boolean;
  /** A `sign` or a `dash` token. A dash before a marker, or in an angle with a direction, is punctuation and is omitted. */
  sign: Token | undefined;
  /** The texts of the degrees and, where present, the minutes and the seconds. */
  components: string[];
  endsWithUnit: boolean;
};

const UNITS = ["°", "'", '"'];
/** NMEA and aviation omit the separators: 4026.767N, 0795856W. */
const PACKED_LATITUDE_PATTERN = /^(\d\d)(\d\d(?:\.\d+$)?)(\d\d(?:\.\d+)?)?$/;
const PACKED_LONGITUDE_PATTERN = /^(\d\d\d)(\d\d(?:\.\d+$)?)(\d\d(?:\.\d+)?)?$/;

function unpackComponents(components: string[], direction: Token | undefined): string[] {
  if (direction === undefined) return components;
  const pattern = ["N", "S"].includes(direction.text) ? PACKED_LATITUDE_PATTERN : PACKED_LONGITUDE_PATTERN;
  return pattern.exec(components.join(" "))?.slice(1).filter(Boolean) ?? components;
}

/**
 * Returns `null` unless all of `tokens` form one angle:
 * `label? direction? sign? degrees minutes? seconds? direction? label?`.
 * It has at most one label and one direction, and only its last component can have a fraction.
 */
export function matchAngle(tokens: readonly Token[]): AngleMatch | null {
  let index = 0;

  function readToken(kind: TokenKind, text?: string): Token | undefined {
    const token = tokens[index];
    if (token?.kind !== kind || (text !== undefined && token.text !== text)) return undefined;
    index += 1;
    return token;
  }

  function readMarker(kind: "label" | "direction"): Token | undefined {
    const marker = readToken(kind);
    while (marker !== undefined && tokens[index]?.kind === "connector") index += 1;
    return marker;
  }

  /** Skips a token of `kind` that touches a following token of `nextKind`, as in "40:26", "40-26" and "4026.767,N". */
  function skipJoiner(kind: TokenKind, nextKind: TokenKind): void {
    const next = tokens[index + 1];
    if (next?.kind === nextKind && next.isAttached) readToken(kind);
  }

  const hasDirection = tokens.some(({ kind }) => kind === "direction");
  if (isMarker(tokens[1])) readToken("dash");
  const leadingLabel = readMarker("label");
  const leadingDirection = readMarker("direction");
  if (hasDirection) readToken("dash");
  const sign = readToken("sign") ?? readToken("dash");

  const components: string[] = [];
  let endsWithUnit = false;
  for (const unit of UNITS) {
    const number = readToken("number");
    if (number === undefined) break;
    components.push(number.text);
    endsWithUnit = readToken("unit", unit) !== undefined;
    if (!isInteger(number)) break;
    skipJoiner("connector", "number");
    if (hasDirection) skipJoiner("dash", "number");
  }

  skipJoiner("separator", "direction");
  const direction = leadingDirection ?? readToken("direction");
  const label = leadingLabel ?? readMarker("label");
  if (components.length === 0 || index < tokens.length) return null;
  return {
    label,
    isLabelLeading: leadingLabel !== undefined,
    direction,
    isDirectionLeading: leadingDirection !== undefined,
    sign,
    components: endsWithUnit ? components : unpackComponents(components, direction),
    endsWithUnit,
  };
}
