import type { Location } from "@/features/locations/Location";
import { getWindVerdict, WIND_VERDICT_LABELS } from "@/features/weather/forecast/preferredWinds";
import { formatWind, getUpwindBearingDeg } from "@/features/weather/forecast/wind";
import type { Wind } from "@/features/weather/WeatherSnapshot";
import { getCompassPoint } from "@/utils/compass";
import type { WindUnit } from "@/utils/formatUnits";

import type { MarkerWind } from "./mapProtocol";

function describeUndirectedWind(wind: Wind | null, windUnit: WindUnit): string {
  if (wind === null) return "No forecast";
  return wind.windKph === null ? WIND_VERDICT_LABELS.unknown : formatWind(wind, windUnit);
}

/** `wind` is null where there is no forecast. A full description is "Good wind · SW 9 mph · scent goes NE". */
export function getMarkerWind(location: Location, wind: Wind | null, windUnit: WindUnit): MarkerWind {
  const locationId = location.id;
  const verdict = getWindVerdict(location, wind);
  const upwindBearingDeg = wind && getUpwindBearingDeg(wind);
  if (wind === null || upwindBearingDeg === null) {
    return { locationId, verdict, downwindBearingDeg: null, description: describeUndirectedWind(wind, windUnit) };
  }

  const downwindBearingDeg = (upwindBearingDeg + 180) % 360;
  const windText = `${formatWind(wind, windUnit)} · scent goes ${getCompassPoint(downwindBearingDeg)}`;
  const description = verdict === "noPreference" ? windText : `${WIND_VERDICT_LABELS[verdict]} · ${windText}`;
  return { locationId, verdict, downwindBearingDeg, description };
}
