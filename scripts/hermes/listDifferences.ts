/** The engines' trigonometric functions differ in the last bits. For a timestamp, this tolerance is about 2 ms. */
const RELATIVE_TOLERANCE = 1e-12;
const ABSOLUTE_TOLERANCE = 1e-9;

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null;
}

function areEquivalent(expected: unknown, actual: unknown): boolean {
  if (typeof expected !== "number" || typeof actual !== "number") return expected === actual;
  return Math.abs(actual - expected) <= Math.max(ABSOLUTE_TOLERANCE, RELATIVE_TOLERANCE * Math.abs(expected));
}

/** Describes each leaf at which two JSON values differ. `path` names their root. */
export function listDifferences(expected: unknown, actual: unknown, path: string): string[] {
  if (isObject(expected) && isObject(actual)) {
    const keys = new Set([...Object.keys(expected), ...Object.keys(actual)]);
    return [...keys].flatMap((key) => listDifferences(expected[key], actual[key], `${path}.${key}`));
  }
  if (areEquivalent(expected, actual)) return [];
  return [`${path}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`];
}
