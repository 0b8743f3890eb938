import { MAX_SHOOTING_OFFSET_MINUTES } from "@/features/locations/Location";
import { normalizeNumericText } from "@/utils/normalizeNumericText";

/** Returns the whole minutes in `text`, or null unless they are from 0 to `MAX_SHOOTING_OFFSET_MINUTES`. */
export function parseOffsetMinutes(text: string): number | null {
  const digits = normalizeNumericText(text);
  return /^\d+$/.test(digits) && Number(digits) <= MAX_SHOOTING_OFFSET_MINUTES ? Number(digits) : null;
}
