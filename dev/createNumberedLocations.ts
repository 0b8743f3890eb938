import type { Location } from "@/features/locations/Location";

import { createLocation } from "./sampleData";

/** Returns locations named "Waypoint 1" onwards, on a grid across Oregon. */
export function createNumberedLocations(count: number): Location[] {
  return Array.from({ length: count }, (_, index) =>
    createLocation({
      id: `waypoint-${index + 1}`,
      name: `Waypoint ${index + 1}`,
      lat: 42 + (index % 32) / 8,
      lon: -123 + Math.floor(index / 32) / 8,
    }),
  );
}
