import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import type { Location } from "@/features/locations/Location";
import { useWeatherRefresh } from "@/features/weather/hooks/useWeatherRefresh";

type Props = { location: Location };

/** Explains why the snapshot on screen was not replaced. It renders nothing unless the last refresh failed. */
export function RefreshFailureNotice({ location }: Props): ReactElement | null {
  const { status, isConnected } = useWeatherRefresh([location]);
  if (status !== "failed") return null;
  const message = isConnected
    ? "The weather service didn’t answer. Pull down to try again."
    : "You’re offline. It will update when you’re back online.";
  return <Notice icon="cloud-offline-outline" title="Showing the saved forecast" message={message} />;
}
