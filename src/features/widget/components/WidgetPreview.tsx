import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/Notice";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { buildWidgetEntries } from "@/features/widget/buildWidgetEntries";
import { useWidgetLocation } from "@/features/widget/hooks/useWidgetLocation";
import { useNowMs } from "@/hooks/useClock";
import type { WidgetDay, WidgetPeriod } from "@/services/WidgetEntry";
import { RADIUS, SPACING } from "@/theme/metrics";
import { ThemeContext, THEMES, useTheme } from "@/theme/ThemeContext";
import { formatDuration } from "@/utils/formatDuration";

import { WidgetColumns } from "./WidgetColumns";

type WidgetSize = "medium" | "small";

const SMALL_WIDGET_WIDTH = 176;
const SIZE_OPTIONS = [
  { value: "medium", label: "Medium" },
  { value: "small", label: "Small" },
] as const;

function describePreview(day: WidgetDay, nextPeriod: WidgetPeriod, remainingMs: number): string {
  const countdownText = `${nextPeriod.label.toLowerCase()} ${formatDuration(remainingMs)}`;
  const shootingText = day.shootingText && `shooting hours ${day.shootingText}`;
  const texts = [day.locationName, day.spokenText, countdownText, shootingText, day.timeZoneText];
  return `Widget preview: ${texts.filter((text) => text !== undefined).join(", ")}`;
}

/** Draws the entry that the home-screen widget shows now, in either size. */
export function WidgetPreview(): ReactElement {
  const appTheme = useTheme();
  const [size, setSize] = useState<WidgetSize>("medium");
  const [entry] = buildWidgetEntries(useWidgetLocation(), useNowMs(), {
    clockFormat: useSetting("clock"),
    dayCount: 1,
  });
  if (entry === undefined || !("nextPeriod" in entry)) {
    return (
      <Notice icon="grid-outline" title="Nothing to show yet" message="Add a place, and its best times appear here." />
    );
  }

  const { day, nextPeriod } = entry;
  const remainingMs = entry.countdownEndMs - entry.startsAtMs;
  // The widget is always dark, but its preview keeps the Red theme to preserve dark adaptation.
  const theme = appTheme.isDark ? appTheme : THEMES.dark;
  const { backgroundBottom: backgroundColor, accentBorder: borderColor } = theme.colors;
  return (
    <>
      <SegmentedControl<WidgetSize>
        label="Preview size"
        segmentRole="tab"
        options={SIZE_OPTIONS}
        value={size}
        minSegmentWidth="40%"
        onChange={setSize}
      />
      <ThemeContext value={theme}>
        <View
          accessible
          role="img"
          aria-label={describePreview(day, nextPeriod, remainingMs)}
          style={[styles.widget, size === "small" && styles.smallWidget, { backgroundColor, borderColor }]}
        >
          <WidgetColumns day={day} nextPeriod={nextPeriod} remainingMs={remainingMs} isMedium={size === "medium"} />
        </View>
      </ThemeContext>
    </>
  );
}

const styles = StyleSheet.create({
  widget: { padding: SPACING.md, borderRadius: RADIUS.card, borderWidth: 1 },
  smallWidget: { width: SMALL_WIDGET_WIDTH, alignSelf: "center" },
});
