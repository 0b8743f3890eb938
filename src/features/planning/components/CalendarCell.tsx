import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { formatSpokenSummary } from "@/features/planning/dayDescriptions";
import { MoonIcon } from "@/features/solunar/components/MoonIcon";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { applyOpacity } from "@/theme/applyOpacity";
import { COMPACT_MAX_FONT_SCALE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { type CalendarDate, getDateParts } from "@/utils/calendarDate";

/** An opacity above 0.26 takes the red theme's text below 4.5:1 contrast. */
const SHADE_OPACITIES_BY_INDEX = [0, 0, 0.06, 0.14, 0.26, 0.26];

type Props = {
  day: SolunarDay;
  lat: number;
  isSelected: boolean;
  isToday: boolean;
  onSelectDate(date: CalendarDate): void;
};

export const CalendarCell = memo(function CalendarCell(props: Props): ReactElement {
  const { day, lat, isSelected, isToday, onSelectDate } = props;
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors.accent, SHADE_OPACITIES_BY_INDEX[day.index] ?? 0);
  return (
    <Touchable
      aria-label={`${formatSpokenSummary(day)}${isToday ? ", today" : ""}`}
      aria-selected={isSelected}
      onPress={() => onSelectDate(day.date)}
      style={[styles.cell, { backgroundColor }]}
    >
      {isSelected && <View style={[styles.selectionOutline, { borderColor: colors.textHighlight }]} />}
      <AppText
        variant="captionStrong"
        color={isToday ? "onAccent" : "textHighlight"}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={isToday && [styles.todayBadge, { backgroundColor: colors.accent }]}
      >
        {getDateParts(day.date).dayOfMonth}
      </AppText>
      <MoonIcon size={17} illumination={day.illumination} isWaxing={day.isWaxing} lat={lat} />
      <CompactActivityIndex activityIndex={day.index} />
    </Touchable>
  );
});

const CompactActivityIndex = memo(function CompactActivityIndex({
  activityIndex,
}: {
  activityIndex: number;
}): ReactElement {
  const color = activityIndex >= 3 ? "textHighlight" : "textSecondary";
  return (
    <View style={styles.activityIndex}>
      <AppText variant="footnote" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {activityIndex}
      </AppText>
      <Icon name="star" size={12} color={color} />
    </View>
  );
});

const CELL_RADIUS = 10;

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 4, borderRadius: CELL_RADIUS },
  selectionOutline: { position: "absolute", inset: 0, borderWidth: 1.5, borderRadius: CELL_RADIUS },
  todayBadge: { minWidth: 26, textAlign: "center", borderRadius: 9, overflow: "hidden" },
  activityIndex: { flexDirection: "row", alignItems: "center", gap: 1 },
});
