import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useSetting } from "@/features/settings/hooks/useSettings";
import { buildWidgetEntries } from "@/features/widget/buildWidgetEntries";
import { useWidgetLocation } from "@/features/widget/hooks/useWidgetLocation";
import { useNowMs } from "@/hooks/useClock";
import { RADIUS, SPACING } from "@/theme/metrics";
import { ThemeContext, THEMES, useTheme } from "@/theme/ThemeContext";
import { formatDuration } from "@/utils/formatDuration";

import { WidgetColumns } from "./WidgetColumns";

/** Draws the entry that the home-screen widget shows now. */
export function WidgetPreview(): ReactElement | null {
  const appTheme = useTheme();
  const [entry] = buildWidgetEntries(useWidgetLocation(), useNowMs(), {
    clockFormat: useSetting("clock"),
    dayCount: 1,
  });
  if (entry === undefined || "message" in entry) return null;

  const { day, nextPeriod } = entry;
  const remainingMs = entry.countdownEndMs - entry.startsAtMs;
  const countdownText = `${nextPeriod.label.toLowerCase()} ${formatDuration(remainingMs)}`;
  // The widget is always dark, but its preview keeps the Red theme to preserve dark adaptation.
  const theme = appTheme.isDark ? appTheme : THEMES.dark;
  const { backgroundBottom: backgroundColor, border: borderColor } = theme.colors;
  return (
    <ThemeContext value={theme}>
      <View
        accessible
        role="img"
        aria-label={`Widget preview: ${day.locationName}, ${day.spokenText}, ${countdownText}`}
        style={[styles.widget, { backgroundColor, borderColor }]}
      >
        <WidgetColumns day={day} nextPeriod={nextPeriod} remainingMs={remainingMs} />
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  widget: { padding: SPACING.md, borderRadius: RADIUS.card, borderWidth: 1 },
});
