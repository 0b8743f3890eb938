import { matchAngle } from "./matchAngle";
import { isInteger, isMarker, type Token } from "./Token";

/** Consecutive tokens of coordinate notation that include a number. */
export type Run = { tokens: readonly Token[]; followsWord: boolean; precedesWord: boolean };

/** A comma before only three digits can be a thousands separator. */
const PRECISE_NUMBER_PATTERN = /\.\d{3}|,\d{4}/;

/** Returns true for three decimals or a minutes mark, which prices and temperatures do not have. */
export function isPrecise({ kind, text }: Token): boolean {
  return kind === "number" ? PRECISE_NUMBER_PATTERN.test(text) : kind === "unit" && text === "'";
}

/** Returns the range of `tokens` from the first number, with its sign, to the last number, with its unit. */
export function findNumericRange(tokens: readonly Token[]): { startIndex: number; endIndex: number } {
  const kinds = tokens.map(({ kind }) => kind);
  const firstIndex = kinds.indexOf("number");
  const lastIndex = kinds.lastIndexOf("number");
  const hasSign = ["sign", "dash", "unknownSign"].includes(kinds[firstIndex - 1] ?? "");
  const hasUnit = kinds[lastIndex + 1] === "unit";
  return { startIndex: hasSign ? firstIndex - 1 : firstIndex, endIndex: hasUnit ? lastIndex + 2 : lastIndex + 1 };
}

export function getNumericTokens({ tokens }: Run): Token[] {
  const { startIndex, endIndex } = findNumericRange(tokens);
  return tokens.slice(startIndex, endIndex);
}

/** Returns true if `left` and the adjacent `right` can both be part of one signed magnitude. */
function canShareAngle(left: Token | undefined, right: Token | undefined): boolean {
  if (left === undefined || right === undefined) return false;
  if (left.kind === "dash" || right.kind === "dash") return right.isAttached;
  const canContinue = isInteger(left) || ["sign", "connector"].includes(left.kind) || ["°", "'"].includes(left.text);
  return canContinue && ["number", "unit", "connector"].includes(right.kind);
}

/** A whole number belongs to a word that it touches, or that it is next to while no angle can include it. */
function isWord(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token === undefined || !isInteger(token)) return token?.kind === "word";
  if (previous?.kind === "word" && (token.isAttached || !canShareAngle(token, next))) return true;
  return next?.kind === "word" && (next.isAttached || !canShareAngle(previous, token));
}

/** Returns true if `tokens` is one angle whose precision or marker shows that it is a coordinate. */
function isLoneCoordinate(run: Run): boolean {
  return run.tokens.some((token) => isPrecise(token) || isMarker(token)) && matchAngle(getNumericTokens(run)) !== null;
}

/** Splits `tokens` at words, punctuation and line breaks, but joins two lone coordinates with no word between. */
export function splitIntoRuns(tokens: readonly Token[]): Run[] {
  const runs: Run[] = [];
  let startIndex = 0;
  let previousEndIndex = 0;

  function addRun(endIndex: number): void {
    const runTokens = tokens.slice(startIndex, endIndex);
    if (!runTokens.some(({ kind }) => kind === "number")) return;
    const run = {
      tokens: runTokens,
      followsWord: isWord(tokens, startIndex - 1),
      precedesWord: isWord(tokens, endIndex),
    };
    const previousRun = runs[runs.length - 1];
    const isAdjacent = !tokens.slice(previousEndIndex, startIndex).some(({ kind }) => kind === "word");
    if (previousRun && isAdjacent && isLoneCoordinate(previousRun) && isLoneCoordinate(run)) {
      runs[runs.length - 1] = {
        ...run,
        tokens: [...previousRun.tokens, ...runTokens],
        followsWord: previousRun.followsWord,
      };
    } else {
      runs.push(run);
    }
    previousEndIndex = endIndex;
  }

  tokens.forEach(({ kind }, index) => {
    if (kind !== "punctuation" && kind !== "lineBreak" && !isWord(tokens, index)) return;
    addRun(index);
    startIndex = index + 1;
  });
  addRun(tokens.length);
  return runs;
}
