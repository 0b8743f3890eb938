import type { ReactElement } from "react";
import { type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";

import { Segment } from "./Segment";

export type SegmentOption<Value> = { value: Value; label: string; spokenLabel?: string };

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** `tab` switches the content below it; `radio` sets a value. */
  segmentRole?: "radio" | "tab";
  /** Segments that do not fit one row at this width wrap to the next. */
  minSegmentWidth?: DimensionValue;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string | number>(props: Props<Value>): ReactElement {
  const { label, options, value, onChange, segmentRole = "radio", minSegmentWidth = MIN_TOUCH_SIZE, style } = props;
  return (
    <View role={segmentRole === "tab" ? "tablist" : "radiogroup"} aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <Segment
          key={option.value}
          role={segmentRole}
          label={option.label}
          spokenLabel={option.spokenLabel}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={{ flexGrow: 1, flexBasis: minSegmentWidth }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
