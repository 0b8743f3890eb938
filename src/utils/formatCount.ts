/** Returns a non-negative integer with a comma between groups of three digits. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Returns "1 star" or "3 stars". `singularNoun` must have a regular plural. */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? "" : "s"}`;
}
