import type { CoordinatesError, CoordinatesResult } from "./CoordinatesResult";
import { findHeadings, getHeadingError, type Headings } from "./headings";
import { parseRun } from "./parseRun";
import { countPreciseNumbers, getNumericTokens, type Run, splitIntoRuns } from "./splitIntoRuns";
import { standardizeNotation } from "./standardizeNotation";
import { isInteger, isMarker, type Token } from "./Token";
import { tokenizeText } from "./tokenizeText";

const AMBIGUOUS_CONTEXT: CoordinatesError = { ok: false, errorCode: "ambiguousContext" };
/** Road names such as "51 N, 10 W" have fewer digits. */
const MIN_MARKED_DIGIT_COUNT = 6;

function resemblesPosition({ tokens }: Run): boolean {
  const numbers = tokens.filter(({ kind }) => kind === "number");
  if (numbers.length < 2) return false;
  if (numbers.filter((number) => !isInteger(number)).length >= 2 || countPreciseNumbers(tokens) >= 2) return true;
  const digitCount = numbers.reduce((count, { text }) => count + text.length, 0);
  return tokens.filter(isMarker).length >= 2 && digitCount >= MIN_MARKED_DIGIT_COUNT;
}

/** Beside a word, two numbers are a position only if their precision, units or markers show it. */
function parseRunBesideWord(run: Run): CoordinatesResult {
  const result = parseRun(run);
  if (!result.ok) {
    const isSpecificError = result.errorCode.endsWith("OutOfRange") || result.errorCode === "ambiguousSign";
    return isSpecificError ? result : AMBIGUOUS_CONTEXT;
  }
  const tokens = getNumericTokens(run);
  const hasNotation = tokens.some((token) => isMarker(token) || token.kind === "unit");
  return hasNotation || countPreciseNumbers(tokens) >= 2 ? result : AMBIGUOUS_CONTEXT;
}

function parseRunInContext(run: Run, headings: Headings): CoordinatesResult {
  const errorCode = getHeadingError(headings, run);
  if (errorCode !== null) return { ok: false, errorCode };
  return run.followsWord || run.precedesWord ? parseRunBesideWord(run) : parseRun(run);
}

/** Returns all of `tokens` as one run, or `null` if they include a word or no number. */
function getWholeRun(tokens: readonly Token[]): Run | null {
  if (tokens.some(({ kind }) => kind === "word") || !tokens.some(({ kind }) => kind === "number")) return null;
  return { tokens: tokens.filter(({ kind }) => kind !== "lineBreak"), followsWord: false, precedesWord: false };
}

/** Parses text that holds two angles and no words. */
export function parseCoordinatePair(text: string): CoordinatesResult {
  const run = getWholeRun(tokenizeText(standardizeNotation(text)));
  return run === null ? { ok: false, errorCode: "unrecognizedFormat" } : parseRun(run);
}

/** Returns a result for everything in `text` that resembles a position, including what cannot be read. */
export function parsePlainText(text: string): CoordinatesResult[] {
  const standardText = standardizeNotation(text);
  const tokens = tokenizeText(standardText);
  const headings = findHeadings(standardText, tokens);
  const wholeRun = getWholeRun(tokens);
  const wholeResult = wholeRun && parseRunInContext(wholeRun, headings);
  if (wholeResult?.ok) return [wholeResult];

  const runs = splitIntoRuns(tokens);
  const results = runs.filter(resemblesPosition).map((run) => parseRunInContext(run, headings));
  // A word between two angles leaves them in separate runs.
  const strayAngles = runs.filter((run) => !resemblesPosition(run) && countPreciseNumbers(run.tokens) > 0);
  if (strayAngles.length >= 2) results.push(AMBIGUOUS_CONTEXT);
  return results.length === 0 && wholeResult !== null ? [wholeResult] : results;
}
