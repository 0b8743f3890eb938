import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { SegmentedControl } from "@/components/SegmentedControl";
import { GpsRecoveryButton } from "@/features/locations/components/GpsRecoveryButton";
import { GpsSearchingCard } from "@/features/locations/components/GpsSearchingCard";
import { GPS_ERROR_TEXTS } from "@/features/locations/gpsTexts";
import type { DistanceOrigin } from "@/features/waypoints/hooks/useDistanceOrigin";

const SORT_OPTIONS = [
  { value: "file", label: "File order" },
  { value: "distance", label: "Nearest" },
] as const;

export type SortOrder = (typeof SORT_OPTIONS)[number]["value"];

type Props = { sortOrder: SortOrder; origin: DistanceOrigin; onChange(sortOrder: SortOrder): void };

/** Requests a GPS fix if the distance order is chosen while `origin` has no position. */
export function SortControl({ sortOrder, origin, onChange }: Props): ReactElement {
  const gpsStatus = sortOrder === "distance" && origin.position === null ? origin.gpsStatus : null;

  function changeOrder(nextOrder: SortOrder): void {
    onChange(nextOrder);
    if (nextOrder === "distance" && origin.position === null) origin.requestFix();
  }

  return (
    <>
      <SegmentedControl label="Sort" options={SORT_OPTIONS} value={sortOrder} onChange={changeOrder} />
      {gpsStatus?.state === "searching" && <GpsSearchingCard />}
      {gpsStatus?.state === "failed" && (
        <Notice
          isError
          icon="navigate-circle-outline"
          title={GPS_ERROR_TEXTS[gpsStatus.errorCode].title}
          message="Sorting by distance needs your position or a saved place."
        >
          <GpsRecoveryButton variant="secondary" errorCode={gpsStatus.errorCode} onRetry={origin.requestFix} />
        </Notice>
      )}
    </>
  );
}
