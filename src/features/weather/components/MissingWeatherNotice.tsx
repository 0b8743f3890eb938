import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { formatSnapshotAge } from "@/features/weather/forecast/snapshotLabels";
import { useWeatherRefresh } from "@/features/weather/hooks/useWeatherRefresh";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";

type Props = {
  locationId: string;
  /** A snapshot that ends before the requested time, or null if there is none. */
  expiredSnapshot: WeatherSnapshot | null;
};

/** The loading or failure state for weather that a successful refresh would supply. */
export function MissingWeatherNotice({ locationId, expiredSnapshot }: Props): ReactElement {
  const { status, isConnected, forceRefresh } = useWeatherRefresh(locationId);
  const nowMs = useNowMs();
  if (status === "idle" && expiredSnapshot !== null) {
    return (
      <Notice
        icon="cloud-download-outline"
        title="The saved forecast has run out"
        message={formatSnapshotAge(expiredSnapshot, nowMs)}
      >
        <Button variant="secondary" label="Update weather" onPress={forceRefresh} />
      </Notice>
    );
  }
  if (status !== "failed") {
    return <Notice icon="cloud-download-outline" title="Getting the weather…" message="This takes a few seconds." />;
  }

  const cause = isConnected ? "The weather service didn’t answer." : "It will load when you’re back online.";
  const detail =
    expiredSnapshot === null
      ? "Sun, moon and activity times still work."
      : `The saved forecast has run out. ${formatSnapshotAge(expiredSnapshot, nowMs)}.`;
  return (
    <Notice icon="cloud-offline-outline" title="Weather unavailable offline" message={`${cause} ${detail}`}>
      <Button variant="secondary" label="Try again" onPress={forceRefresh} />
    </Notice>
  );
}
