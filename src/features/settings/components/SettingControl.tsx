import type { ReactElement } from "react";

import { LabeledControl } from "@/components/LabeledControl";
import { SegmentedControl, type SegmentOption } from "@/components/SegmentedControl";
import { COORDINATE_FORMAT_OPTIONS } from "@/features/coordinates/formatCoordinates";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import type { Settings } from "@/features/settings/Settings";

type ChoiceName = "tempUnit" | "windUnit" | "pressureUnit" | "clock" | "coordFormat" | "weekStart";
type Choices = { [Name in ChoiceName]: { label: string; options: readonly SegmentOption<Settings[Name]>[] } };

const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];
/** Fits four weekdays to a row. */
const MIN_SEGMENT_WIDTH = "21%";

const CHOICES: Choices = {
  tempUnit: {
    label: "Temperature",
    options: [
      { value: "F", label: "°F", spokenLabel: "Fahrenheit" },
      { value: "C", label: "°C", spokenLabel: "Celsius" },
    ],
  },
  windUnit: {
    label: "Wind speed",
    options: [
      { value: "mph", label: "mph" },
      { value: "kmh", label: "km/h" },
      { value: "kn", label: "kn", spokenLabel: "Knots" },
    ],
  },
  pressureUnit: {
    label: "Pressure",
    options: [
      { value: "inHg", label: "inHg" },
      { value: "hPa", label: "hPa" },
    ],
  },
  clock: {
    label: "Clock",
    options: [
      { value: "12", label: "12-hour" },
      { value: "24", label: "24-hour" },
    ],
  },
  coordFormat: { label: "Coordinates", options: COORDINATE_FORMAT_OPTIONS },
  weekStart: {
    label: "Week starts on",
    options: WEEKDAY_NAMES.map((name, weekday) => ({ value: weekday, label: name.slice(0, 3), spokenLabel: name })),
  },
};

export function SettingControl<Name extends ChoiceName>({ name }: { name: Name }): ReactElement {
  const value = useSetting(name);
  const updateSettings = useUpdateSettings();
  const { label, options } = CHOICES[name];
  return (
    <LabeledControl label={label}>
      <SegmentedControl<Settings[Name]>
        label={label}
        options={options}
        value={value}
        minSegmentWidth={MIN_SEGMENT_WIDTH}
        onChange={(nextValue) => updateSettings({ [name]: nextValue })}
      />
    </LabeledControl>
  );
}
