import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import type { Location } from "@/features/locations/Location";
import { useSnapshotLabel } from "@/features/weather/hooks/useSnapshotLabel";
import { useWeatherRefresh } from "@/features/weather/hooks/useWeatherRefresh";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";

const NOT_COVERED_TEXT = "The saved forecast doesn’t cover this date";

/** The loading or failure state for a time that the location's snapshot, if it has one, does not cover. */
export function MissingWeatherNotice({ location }: { location: Location }): ReactElement {
  const { status, isConnected, forceRefresh } = useWeatherRefresh([location]);
  const snapshotLabel = useSnapshotLabel(useWeatherSnapshot(location), location);
  if (status === "cancelled" || (status === "idle" && snapshotLabel !== null)) {
    const title = snapshotLabel === null ? "No forecast saved for this place" : NOT_COVERED_TEXT;
    return (
      <Notice icon="cloud-download-outline" title={title} message={snapshotLabel ?? undefined}>
        <Button variant="secondary" label="Update weather" onPress={forceRefresh} />
      </Notice>
    );
  }
  if (status !== "failed") {
    return <Notice icon="cloud-download-outline" title="Getting the weather…" message="This takes a few seconds." />;
  }

  const cause = isConnected ? "The weather service didn’t answer." : "It will load when you’re back online.";
  const detail =
    snapshotLabel === null ? "Sun, moon and activity times still work." : `${NOT_COVERED_TEXT}. ${snapshotLabel}.`;
  return (
    <Notice icon="cloud-offline-outline" title="Weather unavailable offline" message={`${cause} ${detail}`}>
      <Button variant="secondary" label="Try again" onPress={forceRefresh} />
    </Notice>
  );
}
