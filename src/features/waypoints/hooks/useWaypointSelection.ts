import { useCallback, useState } from "react";

import type { ImportPlan } from "@/features/waypoints/planImport";
import type { Waypoint } from "@/features/waypoints/Waypoint";

/** The selection never exceeds the plan's `availableCount`. */
export type WaypointSelection = {
  selectedWaypoints: ReadonlySet<Waypoint>;
  /** The number of waypoints that can still be selected. */
  remainingCount: number;
  toggleWaypoint(waypoint: Waypoint): void;
  /** Adds as many of `waypoints` as fit, in order. */
  selectWaypoints(waypoints: readonly Waypoint[]): void;
  clearSelection(): void;
};

/** Starts with every new waypoint if they all fit, and otherwise with none. */
export function useWaypointSelection({ newWaypoints, availableCount }: ImportPlan): WaypointSelection {
  const [selectedWaypoints, setSelectedWaypoints] = useState<ReadonlySet<Waypoint>>(
    () => new Set(newWaypoints.length <= availableCount ? newWaypoints : []),
  );

  const toggleWaypoint = useCallback(
    (waypoint: Waypoint) =>
      setSelectedWaypoints((current) => {
        const next = new Set(current);
        if (current.has(waypoint)) next.delete(waypoint);
        else if (current.size < availableCount) next.add(waypoint);
        return next;
      }),
    [availableCount],
  );

  return {
    selectedWaypoints,
    remainingCount: availableCount - selectedWaypoints.size,
    toggleWaypoint,
    selectWaypoints: (waypoints) =>
      setSelectedWaypoints((current) => new Set([...new Set([...current, ...waypoints])].slice(0, availableCount))),
    clearSelection: () => setSelectedWaypoints(new Set()),
  };
}
