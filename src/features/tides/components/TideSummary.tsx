import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { SectionLabel } from "@/components/SectionLabel";
import { Touchable } from "@/components/Touchable";
import { WrappingColumn } from "@/components/WrappingColumn";
import type { Location } from "@/features/locations/Location";
import { useSetting, useTimeFormat } from "@/features/settings/hooks/useSettings";
import { createTideCurve } from "@/features/tides/createTideCurve";
import { findLocationTideStation } from "@/features/tides/findLocationTideStation";
import { listDateTideExtremes } from "@/features/tides/listDateTideExtremes";
import { formatStationDistance } from "@/features/tides/stationTexts";
import {
  describeTideExtreme,
  formatExtremeHeight,
  formatStationName,
  NO_TIDE_EXTREMES_TEXT,
} from "@/features/tides/tideLabels";
import type { TideStation } from "@/features/tides/TideStation";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatCompactTime } from "@/utils/formatTime";
import { formatHeight } from "@/utils/formatUnits";

/** Fits the longest level text, so that scrubbing does not move the station link between lines. */
const LEVEL_MIN_WIDTH = 186;
/** The part of the station link's touch target that extends above and below its line. */
const LINK_OVERHANG = 14;
const MIN_FOUR_COLUMN_WINDOW_WIDTH = 360;

type Props = { location: Location; date: CalendarDate; cursorMs: number };

export function TideSummary({ location, date, cursorMs }: Props): ReactElement | null {
  const { colors } = useTheme();
  const station = useMemo(() => findLocationTideStation(location), [location]);
  if (station === null) return null;
  return (
    <View style={[styles.summary, { borderColor: colors.border }]}>
      <View style={styles.header}>
        <WrappingColumn minWidth={LEVEL_MIN_WIDTH}>
          <LevelLabel station={station} cursorMs={cursorMs} />
        </WrappingColumn>
        <StationLink location={location} station={station} />
      </View>
      <ExtremeList location={location} date={date} />
    </View>
  );
}

function LevelLabel({ station, cursorMs }: { station: TideStation; cursorMs: number }): ReactElement {
  const lengthUnit = useSetting("lengthUnit");
  const getLevel = createTideCurve(station, { startMs: cursorMs, endMs: cursorMs });
  const { heightM, isRising } = getLevel(cursorMs);
  return (
    <SectionLabel color="tide">{`Tide · ${isRising ? "rising" : "falling"}, ${formatHeight(heightM, lengthUnit)}`}</SectionLabel>
  );
}

type StationLinkProps = { location: Location; station: TideStation };

const StationLink = memo(function StationLink({ location, station }: StationLinkProps): ReactElement {
  const navigation = useNavigation();
  const distanceText = formatStationDistance(location, station, useSetting("lengthUnit"));
  return (
    <Touchable
      aria-label={`Tide station: ${formatStationName(station)}, ${distanceText} away`}
      onPress={() => navigation.navigate("TideStation", { locationId: location.id, stationId: station.id })}
      style={styles.link}
    >
      <AppText variant="caption" color="textSecondary" style={styles.linkText}>
        {`${formatStationName(station)} · ${distanceText}`}
      </AppText>
      <Icon name="chevron-forward" size={14} />
    </Touchable>
  );
});

const ExtremeList = memo(function ExtremeList({ location, date }: Omit<Props, "cursorMs">): ReactElement {
  const timeFormat = useTimeFormat(location.timeZone);
  const lengthUnit = useSetting("lengthUnit");
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = width / fontScale >= MIN_FOUR_COLUMN_WINDOW_WIDTH ? "25%" : "50%";
  const extremes = listDateTideExtremes(location, date) ?? [];

  if (extremes.length === 0) {
    return <AppText variant="caption" color="textSecondary">{`${NO_TIDE_EXTREMES_TEXT} on this date`}</AppText>;
  }
  return (
    <View style={styles.extremes}>
      {extremes.map((extreme) => (
        <View
          key={extreme.kind + extreme.timeMs}
          accessible
          aria-label={describeTideExtreme(extreme, timeFormat, lengthUnit)}
          style={{ width: columnWidth }}
        >
          <AppText variant="captionStrong">{formatCompactTime(extreme.timeMs, timeFormat)}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatExtremeHeight(extreme, lengthUnit)}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: SPACING.sm, gap: 2 },
  // `zIndex` keeps the link's touch target above the list that it overhangs.
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", zIndex: 1 },
  link: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 2,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: LINK_OVERHANG,
    marginVertical: -LINK_OVERHANG,
  },
  linkText: { flexShrink: 1 },
  extremes: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.xs },
});
