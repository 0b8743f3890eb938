/** Returns `hexColor` as `#RRGGBBAA` with its alpha replaced by `opacity` (0 to 1). */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor.slice(0, 7) + alpha.toString(16).padStart(2, "0");
}
