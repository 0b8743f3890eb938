import { memo, type ReactElement, type ReactNode, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { getHorizontalPosition } from "@/features/astronomy/getHorizontalPosition";
import { describeRiseAndSet } from "@/features/day/describeRiseAndSet";
import { formatBodyPosition } from "@/features/day/formatBodyPosition";
import type { Location } from "@/features/locations/Location";
import { useSetting, useTimeFormat } from "@/features/settings/hooks/useSettings";
import { formatIllumination } from "@/features/solunar/labels";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { WindVerdictBadge } from "@/features/weather/components/WindVerdictBadge";
import { getConditionsAt } from "@/features/weather/forecast/getConditionsAt";
import { getWindVerdict } from "@/features/weather/forecast/preferredWinds";
import { formatWind, getUpwindBearingDeg } from "@/features/weather/forecast/wind";
import { useFallbackSnapshotLabel } from "@/features/weather/hooks/useFallbackSnapshotLabel";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";
import { SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { formatHour } from "@/utils/formatTime";
import type { TimeInterval } from "@/utils/timeInterval";

import { SkyDial } from "./SkyDial";

const MAX_DIAL_SIZE = 240;
/** The window width that the screen's padding and the readouts need beside the dial. */
const RESERVED_WIDTH = 174;
const MIN_READOUT_WIDTH = 126;

type Props = { location: Location; day: SolunarDay; dateInterval: TimeInterval; timestampMs: number };

/** The bearings of the sun, the moon and the wind at `timestampMs`, with their times beside the dial. */
export function SkyCompass({ location, day, dateInterval, timestampMs }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const timeFormat = useTimeFormat(location.timeZone);
  const windUnit = useSetting("windUnit");
  const snapshot = useWeatherSnapshot(location);
  const nowMs = useNowMs();
  const conditions = getConditionsAt(snapshot, timestampMs, nowMs);
  const verdict = getWindVerdict(location, conditions);
  const snapshotLabel = useFallbackSnapshotLabel(snapshot, location);
  const sunTimes = useMemo(() => describeRiseAndSet("sun", location, day, timeFormat), [location, day, timeFormat]);
  const moonTimes = useMemo(() => describeRiseAndSet("moon", location, day, timeFormat), [location, day, timeFormat]);
  const positions = {
    sun: getHorizontalPosition("sun", timestampMs, location),
    moon: getHorizontalPosition("moon", timestampMs, location),
  };

  return (
    <View style={styles.compass}>
      <SkyDial
        location={location}
        day={day}
        dateInterval={dateInterval}
        timestampMs={timestampMs}
        positions={positions}
        windDirDeg={conditions && getUpwindBearingDeg(conditions)}
        size={Math.min(MAX_DIAL_SIZE, width - RESERVED_WIDTH)}
      />
      <View style={[styles.readouts, { flexBasis: MIN_READOUT_WIDTH * fontScale }]}>
        <Readout label="Sun" color="accent" {...sunTimes} note={formatBodyPosition(positions.sun)} />
        <Readout
          label={`Moon · ${formatIllumination(day)}`}
          color="textSecondary"
          {...moonTimes}
          note={formatBodyPosition(positions.moon)}
        />
        {conditions !== null && (
          <Readout
            label={timestampMs === nowMs ? "Wind" : `Wind · ${formatHour(timestampMs, timeFormat)}`}
            color="wind"
            value={formatWind(conditions, windUnit)}
            note={snapshotLabel}
          >
            {(verdict === "good" || verdict === "wrong") && <MemoizedBadge verdict={verdict} />}
          </Readout>
        )}
      </View>
    </View>
  );
}

type ReadoutProps = {
  label: string;
  color: ColorName;
  value: string;
  spokenValue?: string;
  note: string | null;
  children?: ReactNode;
};

/** A scrub step changes few of the texts. */
const MemoizedText = memo(AppText);
const MemoizedBadge = memo(WindVerdictBadge);

function Readout({ label, color, value, spokenValue, note, children }: ReadoutProps): ReactElement {
  return (
    <View accessible role="summary">
      <MemoizedText variant="label" color={color}>
        {label}
      </MemoizedText>
      <MemoizedText aria-label={spokenValue} variant="captionStrong" style={styles.value}>
        {value}
      </MemoizedText>
      {children}
      {note !== null && (
        <MemoizedText variant="footnote" color="textSecondary">
          {note}
        </MemoizedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compass: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    columnGap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  readouts: { flexGrow: 1, gap: 10, paddingVertical: SPACING.sm },
  value: { fontSize: 14 },
});
