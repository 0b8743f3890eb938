import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { DateSummary } from "@/features/planning/comparison";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";

const MIN_BAR_WIDTH = 8;
const MAX_BAR_WIDTH = 30;

function describeDate({ date, best }: DateSummary): string {
  const bestText = best === null ? "no window" : `best at ${best.location.name} in the ${best.window.halfDay}`;
  return `${formatDate(date, "spoken")}: ${bestText}`;
}

type Props = { summaries: DateSummary[]; selectedDate: CalendarDate; onSelectDate(date: CalendarDate): void };

/** One tab for each date. The length of its bar shows how good the date's best window is. */
export function DateStrip({ summaries, selectedDate, onSelectDate }: Props): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const selectedStyle = { backgroundColor: colors.selectedBackground, borderColor: colors.accent };
  return (
    <View role="tablist" aria-label="Date to compare" style={[styles.strip, isNarrow && styles.fullWidth]}>
      {summaries.map((summary) => {
        const { date, best, relativeScore } = summary;
        const barStyle = {
          width: MIN_BAR_WIDTH + relativeScore * (MAX_BAR_WIDTH - MIN_BAR_WIDTH),
          backgroundColor: best?.window.hasForecast ? colors.accent : colors.textSecondary,
        };
        return (
          <Touchable
            key={date}
            role="tab"
            aria-label={describeDate(summary)}
            aria-selected={date === selectedDate}
            onPress={() => onSelectDate(date)}
            style={styles.tab}
          >
            {date === selectedDate && <View style={[styles.selection, selectedStyle]} />}
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {formatDate(date, "weekday")}
            </AppText>
            <AppText variant="value" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {formatDate(date, "day")}
            </AppText>
            <View style={styles.indicator}>
              {best === null ? (
                <Icon name="close" size={12} color="textSecondary" />
              ) : (
                <View style={[styles.bar, barStyle]} />
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row" },
  fullWidth: { marginHorizontal: -SPACING.md },
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: "center", paddingVertical: SPACING.xs },
  selection: { position: "absolute", inset: 0, borderRadius: RADIUS.control, borderWidth: 1 },
  indicator: { height: 14, justifyContent: "center" },
  bar: { height: 4, borderRadius: 2 },
});
