import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { useTheme } from "@/theme/ThemeContext";

import type { IconName } from "./Icon";
import { ListRow } from "./ListRow";

type Props = { icon?: IconName; label: string; description?: string; value: boolean; onChange(value: boolean): void };

/** A switch whose whole row is the touch target. */
export function SwitchRow({ icon, label, description, value, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      icon={icon}
      label={label}
      description={description}
      onPress={() => onChange(!value)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={value ? colors.accent : colors.textSecondary}
            trackColor={{ false: colors.border, true: colors.accentBorder }}
            ios_backgroundColor={colors.border}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: "none" },
});
