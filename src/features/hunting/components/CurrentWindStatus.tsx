import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import type { Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { PREFERRED_WIND_LABEL, PreferredWindBadge } from "@/features/weather/components/PreferredWindBadge";
import { findCurrentHourWind, isPreferredWind } from "@/features/weather/forecast/preferredWinds";
import { formatSnapshotAge } from "@/features/weather/forecast/snapshotLabels";
import { formatWind } from "@/features/weather/forecast/wind";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";

/** Whether this hour's wind, in the cached snapshot, is one of the location's preferred winds. */
export function CurrentWindStatus({ location }: { location: Location }): ReactElement {
  const snapshot = useWeatherSnapshot(location);
  const windUnit = useSetting("windUnit");
  const nowMs = useNowMs();
  const wind = findCurrentHourWind(snapshot, nowMs);
  const details = snapshot && wind && `${formatWind(wind, windUnit)} · ${formatSnapshotAge(snapshot, nowMs)}`;

  if (wind !== null && isPreferredWind(location, wind))
    return <PreferredWindBadge text={`${PREFERRED_WIND_LABEL} · ${details}`} />;
  return (
    <AppText variant="footnote" color="textSecondary">
      {details === null ? "Wind unknown" : `Not your wind · ${details}`}
    </AppText>
  );
}
