import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { getHorizontalPosition } from "@/features/astronomy/getHorizontalPosition";
import { formatBodyPosition } from "@/features/day/formatBodyPosition";
import type { Location } from "@/features/locations/Location";
import { useSetting, useTimeFormat } from "@/features/settings/hooks/useSettings";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { getConditionsAt } from "@/features/weather/forecast/getConditionsAt";
import { formatSnapshotAge } from "@/features/weather/forecast/snapshotLabels";
import { formatWind, getUpwindBearingDeg } from "@/features/weather/forecast/wind";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { isFreshAt } from "@/features/weather/WeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";
import type { ColorName } from "@/theme/palettes";
import { formatTime } from "@/utils/formatTime";
import type { TimeInterval } from "@/utils/timeInterval";

import { SkyDial } from "./SkyDial";

const MAX_DIAL_SIZE = 272;
const DIAL_WIDTH_RATIO = 0.72;
/** The readouts fit the corners of the dial's square from this window width, at a font scale of 1. */
const MIN_WINDOW_WIDTH_FOR_OVERLAP = 360;

type Props = { location: Location; day: SolunarDay; dateInterval: TimeInterval; timestampMs: number; isNow: boolean };

/** The bearings of the sun, the moon and the wind at `timestampMs`. */
export function SkyCompass({ location, day, dateInterval, timestampMs, isNow }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const timeFormat = useTimeFormat(location.timeZone);
  const windUnit = useSetting("windUnit");
  const snapshot = useWeatherSnapshot(location);
  const nowMs = useNowMs();
  const conditions = getConditionsAt(snapshot, timestampMs, nowMs);
  const ageText = snapshot === null || isFreshAt(snapshot, nowMs) ? undefined : formatSnapshotAge(snapshot, nowMs);

  return (
    <View>
      <View style={styles.readoutRow}>
        {conditions !== null && (
          <Readout label="Wind" color="wind" value={formatWind(conditions, windUnit)} note={ageText} />
        )}
        <Readout
          isAtEnd
          label={isNow ? "Now" : "Sky at"}
          color="textHighlight"
          value={formatTime(timestampMs, timeFormat)}
        />
      </View>
      <View style={[styles.dial, width / fontScale >= MIN_WINDOW_WIDTH_FOR_OVERLAP && styles.overlappingDial]}>
        <SkyDial
          location={location}
          day={day}
          dateInterval={dateInterval}
          timestampMs={timestampMs}
          windDirDeg={conditions && getUpwindBearingDeg(conditions)}
          size={Math.min(MAX_DIAL_SIZE, width * DIAL_WIDTH_RATIO)}
        />
      </View>
      <View style={styles.readoutRow}>
        <Readout
          label="Moon"
          color="textSecondary"
          value={formatBodyPosition(getHorizontalPosition("moon", timestampMs, location))}
        />
        <Readout
          isAtEnd
          label="Sun"
          color="accent"
          value={formatBodyPosition(getHorizontalPosition("sun", timestampMs, location))}
        />
      </View>
    </View>
  );
}

type ReadoutProps = { label: string; value: string; color: ColorName; note?: string; isAtEnd?: boolean };

function Readout({ label, value, color, note, isAtEnd = false }: ReadoutProps): ReactElement {
  const textStyle = isAtEnd && styles.endAligned;
  return (
    <View accessible aria-label={`${label}: ${value}`} accessibilityHint={note} style={styles.readout}>
      <AppText variant="label" color={color} style={textStyle}>
        {label}
      </AppText>
      <AppText variant="captionStrong" style={textStyle}>
        {value}
      </AppText>
      {note !== undefined && (
        <AppText variant="footnote" color="textSecondary" style={textStyle}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readoutRow: { flexDirection: "row", paddingHorizontal: 2 },
  readout: { flex: 1 },
  endAligned: { textAlign: "right" },
  dial: { alignItems: "center" },
  overlappingDial: { marginVertical: -34 },
});
