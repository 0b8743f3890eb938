import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { LabeledControl } from "@/components/LabeledControl";
import { Segment } from "@/components/Segment";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import {
  LEAD_MINUTES_VALUES,
  MIN_ACTIVITY_INDEX_VALUES,
  REMINDER_KINDS,
  type ReminderKind,
  type ReminderOptions,
} from "@/features/settings/ReminderOptions";
import { SPACING } from "@/theme/metrics";

const KIND_LABELS: Record<ReminderKind, string> = { major: "Majors", minor: "Minors", civilDawn: "First light" };

const LEAD_OPTIONS = LEAD_MINUTES_VALUES.map((value) =>
  value === 0 ? { value, label: "At start" } : { value, label: `${value} min`, spokenLabel: `${value} minutes before` },
);

const MIN_INDEX_OPTIONS = MIN_ACTIVITY_INDEX_VALUES.map((value) =>
  value === 1 ? { value, label: "Any" } : { value, label: `${value}+`, spokenLabel: `${value} stars or more` },
);

export function ReminderOptionControls(): ReactElement {
  const options = useSetting("reminderOptions");
  const updateSettings = useUpdateSettings();

  function updateOptions(changes: Partial<ReminderOptions>): void {
    updateSettings({ reminderOptions: { ...options, ...changes } });
  }

  function toggleKind(kind: ReminderKind): void {
    const { kinds } = options;
    updateOptions({ kinds: kinds.includes(kind) ? kinds.filter((other) => other !== kind) : [...kinds, kind] });
  }

  return (
    <>
      <LabeledControl label="Remind me of">
        <View role="group" aria-label="Remind me of" style={styles.kinds}>
          {REMINDER_KINDS.map((kind) => (
            <Segment
              key={kind}
              role="checkbox"
              label={KIND_LABELS[kind]}
              isSelected={options.kinds.includes(kind)}
              onPress={() => toggleKind(kind)}
              style={styles.kind}
            >
              <Icon name={options.kinds.includes(kind) ? "checkbox" : "square-outline"} size={18} />
            </Segment>
          ))}
        </View>
      </LabeledControl>
      <LabeledControl label="How long before">
        <SegmentedControl<ReminderOptions["leadMinutes"]>
          label="How long before"
          options={LEAD_OPTIONS}
          value={options.leadMinutes}
          minSegmentWidth="30%"
          onChange={(leadMinutes) => updateOptions({ leadMinutes })}
        />
      </LabeledControl>
      <LabeledControl label="Minimum stars for the day">
        <SegmentedControl<ReminderOptions["minActivityIndex"]>
          label="Minimum stars for the day"
          options={MIN_INDEX_OPTIONS}
          value={options.minActivityIndex}
          onChange={(minActivityIndex) => updateOptions({ minActivityIndex })}
        />
      </LabeledControl>
      <SwitchRow
        label="Daylight only"
        description="Skip majors and minors that fall entirely in the dark"
        value={options.isDaylightOnly}
        onChange={(isDaylightOnly) => updateOptions({ isDaylightOnly })}
      />
      {Platform.OS === "android" && (
        <AppText variant="caption" color="textSecondary">
          Android can deliver reminders late to save battery, so don’t rely on one as a wake-up alarm.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: "row", gap: SPACING.sm },
  kind: { flex: 1, paddingVertical: SPACING.sm },
});
