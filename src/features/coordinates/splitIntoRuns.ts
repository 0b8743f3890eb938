import { matchAngle } from "./matchAngle";
import { isInteger, isMarker, type Token } from "./Token";

/** Consecutive tokens of coordinate notation that include a number. */
export type Run = { tokens: readonly Token[]; followsWord: boolean; precedesWord: boolean };

/** ".308" is a calibre, and a comma before only three digits can be a thousands separator. */
const PRECISE_NUMBER_PATTERN = /\d\.\d{3}|,\d{4}/;

/** Counts the numbers that have three decimals or are minutes of arc, unlike prices, temperatures and feet. */
export function countPreciseNumbers(tokens: readonly Token[]): number {
  return tokens.filter(({ kind, text }, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isMinutes = next?.text === "'" && (previous?.text === "°" || isInteger(previous));
    return kind === "number" && (isMinutes || PRECISE_NUMBER_PATTERN.test(text));
  }).length;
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

/** Returns true if the token at `leftIndex` and the next one can both be part of one signed magnitude. */
function canShareAngle(tokens: readonly Token[], leftIndex: number): boolean {
  const [left, right] = [tokens[leftIndex], tokens[leftIndex + 1]];
  if (left === undefined || right === undefined) return false;
  if (left.kind === "dash" || right.kind === "dash") return right.isAttached;
  // Degrees start an angle, and a fraction ends it.
  if (left.kind === "number" && tokens[leftIndex + 2]?.text === "°") return false;
  const leftNumber = ["°", "'"].includes(left.text) ? tokens[leftIndex - 1] : left;
  const canContinue = isInteger(leftNumber) || ["sign", "connector"].includes(left.kind);
  return canContinue && ["number", "unit", "connector"].includes(right.kind);
}

/** A whole number belongs to a word that it touches, or that it is next to while no angle can include it. */
function isWord(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (token === undefined || !isInteger(token)) return token?.kind === "word";
  if (previous?.kind === "word" && (token.isAttached || !canShareAngle(tokens, index))) return true;
  return next?.kind === "word" && (next.isAttached || !canShareAngle(tokens, index - 1));
}

/** Returns true if `run` is one angle whose precision or marker shows that it is a coordinate. */
function isLoneCoordinate(run: Run): boolean {
  const numericTokens = getNumericTokens(run);
  // "NW 10" is a wind.
  if (numericTokens.length === 1 && isInteger(numericTokens[0])) return false;
  return (countPreciseNumbers(run.tokens) > 0 || run.tokens.some(isMarker)) && matchAngle(numericTokens) !== null;
}

/** A marker counts, because joining the coordinates on either side of it would discard it. */
function separatesCoordinates(token: Token): boolean {
  return isMarker(token) || (token.kind === "word" && token.text !== "AND");
}

/** Splits `tokens` at words, punctuation and line breaks, but joins two adjacent lone coordinates. */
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
    const isAdjacent = !tokens.slice(previousEndIndex, startIndex).some(separatesCoordinates);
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
