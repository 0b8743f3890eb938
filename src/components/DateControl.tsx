import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { HEADER_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  /** Completes the button labels "Previous …" and "Next …". */
  stepUnit: "day" | "week" | "month";
  hasPrevious: boolean;
  hasNext: boolean;
  isToday: boolean;
  onStep(direction: -1 | 1): void;
  onOpenPicker(): void;
  onSelectToday(): void;
};

export function DateControl(props: Props): ReactElement {
  const { label, stepUnit, hasPrevious, hasNext, isToday, onStep, onOpenPicker, onSelectToday } = props;
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${stepUnit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Touchable aria-label={`${label}, pick a date`} onPress={() => onOpenPicker()} style={styles.pickerButton}>
        {!isNarrow && <Icon name="calendar-outline" size={18} />}
        <AppText
          variant={isNarrow ? "captionStrong" : "value"}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </Touchable>
      <IconButton icon="chevron-forward" label={`Next ${stepUnit}`} disabled={!hasNext} onPress={() => onStep(1)} />
      <Touchable aria-label="Today" disabled={isToday} onPress={() => onSelectToday()} style={styles.todayButton}>
        <AppText
          variant="captionStrong"
          color={isToday ? "textPrimary" : "accent"}
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
        >
          Today
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", marginLeft: -SPACING.md, marginBottom: -SPACING.xs },
  pickerButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: "center" },
  todayButton: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.md,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: "center",
  },
});
