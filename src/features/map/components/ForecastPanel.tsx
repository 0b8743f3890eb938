import { type ReactElement, useCallback, useEffect, useMemo, useState } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import type { Location } from "@/features/locations/Location";
import type { MapConnection } from "@/features/map/createMapConnection";
import { getMarkerWind } from "@/features/map/getMarkerWind";
import { buildSliderScale, findStepIndex, formatStep, formatStepZone } from "@/features/map/sliderSteps";
import { useSetting, useTimeFormat } from "@/features/settings/hooks/useSettings";
import { getConditionsAt } from "@/features/weather/forecast/getConditionsAt";
import { useWeatherSnapshot, useWeatherSnapshots } from "@/features/weather/hooks/useWeatherSnapshot";
import { useDeviceTimeZone, useFocusedNowMs } from "@/hooks/useClock";
import { getLocalDate } from "@/utils/timeZone";

import { ForecastStatus } from "./ForecastStatus";
import { HourSlider } from "./HourSlider";
import { HourStepper } from "./HourStepper";
import { SelectedLocationButton } from "./SelectedLocationButton";

type Props = {
  location: Location;
  /** The locations that have a marker. Only their winds are computed, so the cost of a step is bounded by the view. */
  drawnLocations: readonly Location[];
  connection: MapConnection;
};

/** The card of the selected `location`. It holds the hour, so that a step of the slider re-renders nothing else. */
export function ForecastPanel({ location, drawnLocations, connection }: Props): ReactElement {
  const nowMs = useFocusedNowMs();
  const deviceTimeZone = useDeviceTimeZone();
  const timeFormat = useTimeFormat(location.timeZone);
  const windUnit = useSetting("windUnit");
  const snapshot = useWeatherSnapshot(location);
  const snapshotsById = useWeatherSnapshots(drawnLocations);

  const scale = useMemo(() => buildSliderScale(location, snapshot, nowMs), [location, snapshot, nowMs]);
  const { stepsMs } = scale;
  const [chosenMs, setChosenMs] = useState<number | null>(null);
  const stepIndex = findStepIndex(stepsMs, chosenMs);
  const stepMs = stepsMs[stepIndex] ?? nowMs;
  const selectStep = useCallback(
    (index: number) => setChosenMs(stepsMs[Math.min(index, stepsMs.length - 1)] ?? null),
    [stepsMs],
  );

  useEffect(() => {
    const winds = drawnLocations.map((drawnLocation) => {
      const conditions = getConditionsAt(snapshotsById.get(drawnLocation.id) ?? null, stepMs, nowMs);
      return getMarkerWind(drawnLocation, conditions, windUnit);
    });
    connection.setPageState({ type: "setWinds", winds });
  }, [connection, drawnLocations, snapshotsById, stepMs, nowMs, windUnit]);

  const wind = getMarkerWind(location, getConditionsAt(snapshot, stepMs, nowMs), windUnit);
  const timeText = formatStep(stepMs, nowMs, timeFormat);
  const zoneText = formatStepZone(location, stepMs, nowMs, deviceTimeZone);
  return (
    <>
      <Card isHighlighted style={styles.card}>
        <SelectedLocationButton location={location} date={getLocalDate(stepMs, location.timeZone)} wind={wind} />
        <HourStepper
          timeText={timeText}
          zoneText={zoneText}
          stepIndex={stepIndex}
          stepCount={stepsMs.length}
          onChange={selectStep}
        />
        <HourSlider
          scale={scale}
          stepIndex={stepIndex}
          valueText={`${timeText}: ${wind.description}`}
          onChange={selectStep}
        />
      </Card>
      <ForecastStatus location={location} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
});
