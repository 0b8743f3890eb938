import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { Location } from "@/features/locations/Location";
import { useOpenWindow } from "@/features/planning/hooks/useOpenWindow";
import type { BestWindow, HalfDay, WindowConflict } from "@/features/planning/windows/BestWindow";
import { describeMissingWindow, describeWindowCell, HALF_DAY_LABELS } from "@/features/planning/windows/windowLabels";
import { useSetting, useTimeFormat } from "@/features/settings/hooks/useSettings";
import { useFocusedNowMs } from "@/hooks/useClock";
import { applyOpacity } from "@/theme/applyOpacity";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";
import type { CalendarDate } from "@/utils/calendarDate";

type CellStatus = WindowConflict | "bestOfDate" | "suitable" | "noForecast";

const STATUS_ICONS: Record<CellStatus, { name: IconName; color: ColorName }> = {
  bestOfDate: { name: "ribbon", color: "accent" },
  suitable: { name: "checkmark-circle", color: "wind" },
  noForecast: { name: "help-circle-outline", color: "textSecondary" },
  thunderstorm: { name: "thunderstorm-outline", color: "error" },
  strongWind: { name: "warning-outline", color: "error" },
  wrongWind: { name: "close-circle-outline", color: "textSecondary" },
  wrongTide: { name: "close-circle-outline", color: "textSecondary" },
};

function getStatus({ conflict, hasForecast }: BestWindow, isBestOfDate: boolean): CellStatus {
  if (conflict !== null) return conflict;
  if (!hasForecast) return "noForecast";
  return isBestOfDate ? "bestOfDate" : "suitable";
}

type Props = { location: Location; window: BestWindow; isBestOfDate: boolean };

export function WindowCell({ location, window, isBestOfDate }: Props): ReactElement {
  const { colors } = useTheme();
  const openWindow = useOpenWindow();
  const { title, detail, spokenText } = describeWindowCell(
    window,
    useTimeFormat(location.timeZone),
    useSetting("windUnit"),
  );
  const colorStyle =
    window.conflict === null && window.hasForecast
      ? { backgroundColor: applyOpacity(colors.wind, 0.1), borderColor: applyOpacity(colors.wind, 0.45) }
      : { backgroundColor: colors.inputBackground, borderColor: colors.border };
  return (
    <Touchable
      aria-label={`${HALF_DAY_LABELS[window.halfDay]} at ${location.name}: ${spokenText}${isBestOfDate ? ". Best of the day" : ""}`}
      onPress={() => openWindow(location, window)}
      style={[styles.cell, styles.outline, colorStyle, isBestOfDate && { borderColor: colors.accent }]}
    >
      <View style={styles.titleRow}>
        <Icon {...STATUS_ICONS[getStatus(window, isBestOfDate)]} size={14} />
        <AppText
          variant="captionStrong"
          color={window.conflict === null ? "textPrimary" : "textSecondary"}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      {detail !== "" && (
        <AppText variant="footnote" color="textSecondary">
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

type EmptyProps = { location: Location; date: CalendarDate; halfDay: HalfDay };

/** States why a half day has no window. */
export function EmptyWindowCell({ location, date, halfDay }: EmptyProps): ReactElement {
  const text = describeMissingWindow(location, date, halfDay, useFocusedNowMs());
  return (
    <View accessible aria-label={`${HALF_DAY_LABELS[halfDay]} at ${location.name}: ${text}`} style={styles.cell}>
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    paddingHorizontal: 6,
    paddingVertical: SPACING.xs,
  },
  outline: { borderRadius: RADIUS.control, borderWidth: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 3 },
  title: { flexShrink: 1 },
});
