import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import type { Location } from "@/features/locations/Location";
import { useUnits } from "@/features/settings/hooks/useUnits";
import { PreferredWindBadge } from "@/features/weather/components/PreferredWindBadge";
import { getConditionsAt } from "@/features/weather/forecast/getConditionsAt";
import { isPreferredWind } from "@/features/weather/forecast/preferredWinds";
import { formatWind } from "@/features/weather/forecast/wind";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";
import { formatTemperature } from "@/utils/formatUnits";
import type { TimeInterval } from "@/utils/timeInterval";

type Props = { location: Location; interval: TimeInterval };

/** The temperature and wind at the midpoint of `interval`, if the forecast covers it. */
export function PeriodWeather({ location, interval }: Props): ReactElement | null {
  const { tempUnit, windUnit } = useUnits();
  const midpointMs = (interval.startMs + interval.endMs) / 2;
  const conditions = getConditionsAt(useWeatherSnapshot(location), midpointMs, useNowMs());
  if (conditions === null || (conditions.tempC === null && conditions.windKph === null)) return null;
  return (
    <>
      <AppText variant="footnote" color="textSecondary">
        {formatTemperature(conditions.tempC, tempUnit)} · {formatWind(conditions, windUnit)}
      </AppText>
      {isPreferredWind(location, conditions) && <PreferredWindBadge />}
    </>
  );
}
