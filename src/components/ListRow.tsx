import type { ReactElement, ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, useWindowDimensions, View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

/** The window width, at a font scale of 1, that fits a label and a value side by side. */
const MIN_INLINE_VALUE_WIDTH = 280;

type Props = AccessibilityProps & {
  label: string;
  description?: string;
  /** The current choice, at the end of the row, or below the label if the text is large. */
  value?: string;
  icon?: IconName;
  onPress(): void;
  /** Replaces the chevron at the end of the row. */
  accessory?: ReactNode;
};

export function ListRow(props: Props): ReactElement {
  const { label, description, value, icon, onPress, accessory, ...accessibilityProps } = props;
  const { width, fontScale } = useWindowDimensions();
  const isValueInline = width >= MIN_INLINE_VALUE_WIDTH * fontScale;
  return (
    <Touchable
      aria-label={[label, description, value].filter((text) => text !== undefined).join(", ")}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {icon !== undefined && <Icon name={icon} size={22} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {value !== undefined && !isValueInline && <AppText variant="caption">{value}</AppText>}
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && isValueInline && (
        <AppText variant="caption" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory ?? <Icon name="chevron-forward" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
  text: { flex: 1 },
  value: { maxWidth: "40%", textAlign: "right" },
});
