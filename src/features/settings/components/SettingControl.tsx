import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { SegmentedControl, type SegmentOption } from "@/components/SegmentedControl";
import { COORDINATE_FORMAT_OPTIONS } from "@/features/coordinates/formatCoordinates";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import type { Settings } from "@/features/settings/Settings";
import { SPACING } from "@/theme/metrics";

type ChoiceName = "theme" | "tempUnit" | "windUnit" | "pressureUnit" | "lengthUnit" | "clock" | "coordFormat";
type Choices = {
  [Name in ChoiceName]: { icon: IconName; label: string; options: readonly SegmentOption<Settings[Name]>[] };
};

const CHOICES: Choices = {
  theme: {
    icon: "contrast",
    label: "Theme",
    options: [
      { value: "dark", label: "Dark" },
      { value: "light", label: "Light" },
      { value: "red", label: "Red" },
    ],
  },
  tempUnit: {
    icon: "thermometer-outline",
    label: "Temperature",
    options: [
      { value: "F", label: "°F", spokenLabel: "Fahrenheit" },
      { value: "C", label: "°C", spokenLabel: "Celsius" },
    ],
  },
  windUnit: {
    icon: "flag-outline",
    label: "Wind",
    options: [
      { value: "mph", label: "mph" },
      { value: "kmh", label: "km/h" },
      { value: "kn", label: "kn", spokenLabel: "Knots" },
    ],
  },
  pressureUnit: {
    icon: "speedometer-outline",
    label: "Pressure",
    options: [
      { value: "inHg", label: "inHg" },
      { value: "hPa", label: "hPa" },
    ],
  },
  lengthUnit: {
    icon: "resize-outline",
    label: "Height, distance",
    options: [
      { value: "imperial", label: "ft, mi", spokenLabel: "Feet and miles" },
      { value: "metric", label: "m, km", spokenLabel: "Meters and kilometers" },
    ],
  },
  clock: {
    icon: "time-outline",
    label: "Clock",
    options: [
      { value: "12", label: "12 h", spokenLabel: "12-hour" },
      { value: "24", label: "24 h", spokenLabel: "24-hour" },
    ],
  },
  coordFormat: { icon: "compass-outline", label: "Coordinates", options: COORDINATE_FORMAT_OPTIONS },
};

export function SettingControl<Name extends ChoiceName>({ name }: { name: Name }): ReactElement {
  const value = useSetting(name);
  const updateSettings = useUpdateSettings();
  const { icon, label, options } = CHOICES[name];
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Icon name={icon} size={22} />
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
      </View>
      <SegmentedControl<Settings[Name]>
        label={label}
        options={options}
        value={value}
        onChange={(nextValue) => updateSettings({ [name]: nextValue })}
        style={styles.control}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.xs },
  heading: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.xs },
  label: { flexShrink: 1 },
  control: { flexShrink: 1, marginLeft: "auto" },
});
