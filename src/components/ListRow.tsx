import type { ReactElement, ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = AccessibilityProps & {
  label: string;
  description?: string;
  /** The current choice, at the end of the row. */
  value?: string;
  icon?: IconName;
  onPress(): void;
  /** Replaces the chevron at the end of the row. */
  accessory?: ReactNode;
};

export function ListRow(props: Props): ReactElement {
  const { label, description, value, icon, onPress, accessory, ...accessibilityProps } = props;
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
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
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
