import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Segment } from "@/components/Segment";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { SPACING } from "@/theme/metrics";
import type { ThemeName } from "@/theme/palettes";

// The tiles use the active palette: a preview of the light theme would defeat the red one.
const THEME_OPTIONS: { name: ThemeName; label: string; icon: IconName }[] = [
  { name: "dark", label: "Dark", icon: "moon-outline" },
  { name: "light", label: "Light", icon: "sunny-outline" },
  { name: "red", label: "Red", icon: "eye-outline" },
];

export function ThemePicker(): ReactElement {
  const themeName = useSetting("theme");
  const updateSettings = useUpdateSettings();
  return (
    <>
      <View role="radiogroup" aria-label="Theme" style={styles.row}>
        {THEME_OPTIONS.map(({ name, label, icon }) => (
          <Segment
            key={name}
            role="radio"
            label={label}
            isSelected={name === themeName}
            onPress={() => updateSettings({ theme: name })}
            style={styles.tile}
          >
            <Icon name={icon} size={26} color={name === themeName ? "accent" : "textSecondary"} />
          </Segment>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        Light is easiest to read in bright sun. Red protects your night vision.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  tile: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
});
