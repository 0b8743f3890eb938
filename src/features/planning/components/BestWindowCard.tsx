import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { Recommendation } from "@/features/planning/comparison";
import { useOpenWindow } from "@/features/planning/hooks/useOpenWindow";
import { formatWindowTime, listReasons, type ReasonKind } from "@/features/planning/windows/windowLabels";
import { useSetting, useTimeFormat } from "@/features/settings/hooks/useSettings";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { useFallbackSnapshotLabel } from "@/features/weather/hooks/useFallbackSnapshotLabel";
import { useWeatherSnapshot } from "@/features/weather/hooks/useWeatherSnapshot";
import { useToday } from "@/hooks/useClock";
import { RADIUS, SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";

const REASON_COLORS: Record<ReasonKind, ColorName> = {
  ...PERIOD_COLORS,
  sunrise: "textPrimary",
  sunset: "textPrimary",
  activityIndex: "textPrimary",
  preferredTide: "tide",
  preferredWind: "wind",
  wind: "textSecondary",
  precipitation: "textSecondary",
  noForecast: "textSecondary",
};

type Props = Recommendation & {
  title: string;
  /** Omit it where the screen's header names the location. */
  locationName?: string;
  zoneLabel?: string;
};

/** A recommended window with its reasons. A press opens it in the Day view. */
export function BestWindowCard({ location, window, title, locationName, zoneLabel }: Props): ReactElement {
  const { colors } = useTheme();
  const openWindow = useOpenWindow();
  const timeText = formatWindowTime(window, useToday(location.timeZone), useTimeFormat(location.timeZone));
  const reasons = listReasons(window, useSetting("windUnit"));
  const zonedTimeText = zoneLabel === undefined ? timeText : `${timeText} ${zoneLabel}`;
  const fallbackLabel = useFallbackSnapshotLabel(useWeatherSnapshot(location), location);
  const ageText = window.hasForecast ? fallbackLabel : null;
  const spokenTexts = [locationName, zonedTimeText, ...reasons.map(({ text }) => text), ageText];
  return (
    <Touchable
      aria-label={`${title}: ${spokenTexts.filter(Boolean).join(". ")}`}
      onPress={() => openWindow(location, window)}
    >
      <Card isHighlighted>
        <View style={styles.headingRow}>
          <View style={styles.heading}>
            <AppText variant="label" color="accent">
              {title}
            </AppText>
            {locationName !== undefined && (
              <AppText variant="headline" color="textHighlight">
                {locationName}
              </AppText>
            )}
            <AppText variant="value" style={locationName !== undefined && styles.largeTime}>
              {zonedTimeText}
            </AppText>
          </View>
          <Icon name="chevron-forward" />
        </View>
        <View style={styles.reasons}>
          {reasons.map(({ kind, text }) => (
            <View key={kind} style={[styles.reason, { borderColor: colors.border }]}>
              <AppText variant="caption" color={REASON_COLORS[kind]}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
        {ageText !== null && (
          <AppText variant="footnote" color="textSecondary">
            {ageText}
          </AppText>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  headingRow: { flexDirection: "row", gap: SPACING.xs },
  heading: { flex: 1, gap: 2 },
  largeTime: { fontSize: 19 },
  reasons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  reason: {
    maxWidth: "100%",
    borderRadius: RADIUS.control,
    borderWidth: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
  },
});
