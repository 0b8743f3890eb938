import type { CoordinateFormat } from "@/features/coordinates/formatCoordinates";
import type { Location } from "@/features/locations/Location";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import type { ClockFormat } from "@/utils/formatTime";

export type ShareFormat = "image" | "text" | "calendar";

/** The input of every `ShareFormat`. */
export type SharedDay = {
  location: Location;
  day: SolunarDay;
  clockFormat: ClockFormat;
  coordFormat: CoordinateFormat;
  includesCoordinates: boolean;
};
