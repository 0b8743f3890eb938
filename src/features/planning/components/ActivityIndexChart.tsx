import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Rect, Svg } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Touchable } from "@/components/Touchable";
import { getActivityIndexLabel, MAX_ACTIVITY_INDEX } from "@/features/solunar/labels";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatCount } from "@/utils/formatCount";
import { formatDate } from "@/utils/formatDate";

const BAR_WIDTH = 26;
const BAR_HEIGHT_PER_POINT = 13;
const LABELS_HEIGHT = 44;

type Props = { days: SolunarDay[]; highlightedActivityIndex: number | null; onSelectDate(date: CalendarDate): void };

export function ActivityIndexChart({ days, highlightedActivityIndex, onSelectDate }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card role="group" aria-label="Rating by day" style={styles.card}>
      {days.map(({ date, index }, columnIndex) => (
        <Touchable
          key={columnIndex}
          aria-label={`${formatDate(date, "longWeekday")}: ${formatCount(index, "star")}, ${getActivityIndexLabel(index)}`}
          onPress={() => onSelectDate(date)}
          style={styles.column}
        >
          <AppText variant="captionStrong" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {index}
          </AppText>
          <Svg width={BAR_WIDTH} height={index * BAR_HEIGHT_PER_POINT}>
            <Rect
              width={BAR_WIDTH}
              height={index * BAR_HEIGHT_PER_POINT}
              rx={6}
              fill={colors.accent}
              fillOpacity={index === highlightedActivityIndex ? 1 : 0.58}
            />
          </Svg>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {formatDate(date, "weekday")}
          </AppText>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: 0, paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  column: {
    flex: 1,
    minHeight: MAX_ACTIVITY_INDEX * BAR_HEIGHT_PER_POINT + LABELS_HEIGHT,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xs,
  },
});
