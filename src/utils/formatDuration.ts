import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations";
import { formatCount } from "./formatCount";

/** Returns "38 min", "2 h" or "2 h 5 min". Rounds up, so a running countdown never reads "0 min". */
export function formatDuration(remainingMs: number): string {
  const totalMinutes = Math.ceil(remainingMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "just now", "4 min ago", "3 h ago" or "2 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return "just now";
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), "day")} ago`;
}
