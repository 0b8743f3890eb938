/** Returns "1 star" or "3 stars". `singularNoun` must have a regular plural. */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? "" : "s"}`;
}
