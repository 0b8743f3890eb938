import type { ReactElement } from "react";
import { type DimensionValue, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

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
  const { label, options, value, onChange, segmentRole = "radio", minSegmentWidth, style } = props;
  const { colors } = useTheme();
  const trackStyle = { backgroundColor: colors.inputBackground, borderColor: colors.border };
  return (
    <View
      role={segmentRole === "tab" ? "tablist" : "radiogroup"}
      aria-label={label}
      style={[styles.track, trackStyle, style]}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          role={segmentRole}
          label={option.label}
          spokenLabel={option.spokenLabel}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          isInTrack
          style={minSegmentWidth === undefined ? styles.contentSized : { flexGrow: 1, flexBasis: minSegmentWidth }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.control, borderWidth: 1 },
  contentSized: { flexGrow: 1, paddingHorizontal: 12 },
});
