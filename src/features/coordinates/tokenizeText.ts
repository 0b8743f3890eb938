import { AXIS_BY_LABEL, HEMISPHERE_BY_DIRECTION, isMarker, type Token, type TokenKind } from "./Token";

/** A comma between digits is a decimal comma unless a decimal point follows it. */
const NUMBER = String.raw`(?:\d+\.\d+|(?<![\w.])\.\d+|\d+,\d+(?!\.?\d)|\d+)(?:E[+-]\d\d?(?!\.?\d|°))?`;
/** 17.10.2027, 10/17/2027, 2027-10-17 and 6:30 AM are read as words. */
const DATE_OR_TIME = String.raw`\d+(?:\.\d+){2,}|\d+/\d+/\d+|\d{4}-\d\d-\d\d|\d\d?:\d\d ?[AP]M\b`;
const WORD = String.raw`[A-Z\u00c0-\u024f\u0370-\u1fff]+(?:'[A-Z]+)?|#`;
/** Captures a word or a number. Any other character but a space is a token of its own. */
const TOKEN_PATTERN = new RegExp(`(${WORD}|${DATE_OR_TIME})|(${NUMBER})|[^ ]`, "g");

/** These are never read as a hemisphere, but ignoring one could lose a sign. */
const UNSUPPORTED_DIRECTIONS = [
  "NE",
  "NW",
  "SE",
  "SW",
  "O",
  "SUR",
  "SUD",
  "SÜD",
  "SUL",
  "ZUID",
  "OESTE",
  "OUEST",
  "OVEST",
];
const SIGN_WORDS = ["MINUS", "NEGATIVE"];
/** The ranges cover arrows and emoji, except the heavy minus sign U+2796. */
const PUNCTUATION_PATTERN =
  /[()[\]{}<>.!?…:='"°@•±\u2190-\u21ff\u2600-\u2795\u2797-\u27bf\u2b00-\u2bff\ud800-\udfff\ufe0f]/;

/** `tokens` holds the tokens that precede the one being classified. */
type Context = { tokens: readonly Token[]; isAttached: boolean; precedesDigit: boolean };

function getWordKind(word: string): TokenKind {
  if (word in AXIS_BY_LABEL) return "label";
  if (word in HEMISPHERE_BY_DIRECTION || UNSUPPORTED_DIRECTIONS.includes(word)) return "direction";
  return SIGN_WORDS.includes(word) ? "unknownSign" : "word";
}

/** A minus sign touches its number and does not continue the previous token, as in "STAND-44" and "45.5-122.6". */
function isMinusSign({ tokens, isAttached, precedesDigit }: Context): boolean {
  const previous = tokens[tokens.length - 1];
  if (!precedesDigit) return false;
  if (previous === undefined || !isAttached) return true;
  if (previous.kind === "direction") return previous.text.length === 1;
  if (previous.kind === "punctuation") return !")]}.!?".includes(previous.text);
  return ["separator", "connector", "lineBreak"].includes(previous.kind);
}

/** After a space, a quotation mark is a unit only in an angle that already has one. */
function isUnit(symbol: string, { tokens, isAttached }: Context): boolean {
  if (!`°'"`.includes(symbol) || tokens[tokens.length - 1]?.kind !== "number") return false;
  return symbol === "°" || isAttached || tokens[tokens.length - 2]?.kind === "unit";
}

function isConnector(symbol: string, { tokens, precedesDigit }: Context): boolean {
  const previous = tokens[tokens.length - 1];
  if (symbol === ".") return previous?.kind === "label";
  if (symbol === ":" && previous?.kind === "number") return precedesDigit;
  return ":=".includes(symbol) && (isMarker(previous) || previous?.kind === "connector");
}

function getSymbolKind(symbol: string, context: Context): TokenKind {
  if (symbol === "\n") return "lineBreak";
  if (symbol === "+") return "sign";
  if (symbol === "-") return isMinusSign(context) ? "sign" : "dash";
  if (",;/|".includes(symbol)) return "separator";
  if (isUnit(symbol, context)) return "unit";
  if (isConnector(symbol, context)) return "connector";
  if (PUNCTUATION_PATTERN.test(symbol)) return "punctuation";
  return context.precedesDigit ? "unknownSign" : "word";
}

/** Splits the result of `standardizeNotation` into tokens, in one pass. */
export function tokenizeText(standardText: string): Token[] {
  const tokens: Token[] = [];
  for (const match of standardText.matchAll(TOKEN_PATTERN)) {
    const [text, word, number] = match;
    const isAttached = standardText[match.index - 1] !== " ";
    if (word !== undefined) {
      tokens.push({ kind: getWordKind(word), text, isAttached });
    } else if (number !== undefined) {
      tokens.push({ kind: "number", text, isAttached });
    } else {
      const precedesDigit = /^\.?\d/.test(standardText.slice(match.index + 1, match.index + 3));
      tokens.push({ kind: getSymbolKind(text, { tokens, isAttached, precedesDigit }), text, isAttached });
    }
  }
  return tokens;
}
