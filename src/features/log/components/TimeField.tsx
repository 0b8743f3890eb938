import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ErrorText } from "@/components/ErrorText";
import { LabeledControl } from "@/components/LabeledControl";
import { SegmentedControl } from "@/components/SegmentedControl";
import { TextField } from "@/components/TextField";
import {
  getMeridiem,
  listOccurrences,
  MERIDIEMS,
  selectMeridiem,
  type TimeDraft,
} from "@/features/log/editing/timeDraft";
import type { FieldErrorProps } from "@/features/log/hooks/useFieldErrors";
import { SPACING } from "@/theme/metrics";
import type { TimeFormat } from "@/utils/formatTime";
import { getWallTimeMs, getZoneAbbreviation } from "@/utils/timeZone";

type Props = FieldErrorProps & {
  label: string;
  draft: TimeDraft;
  /** The instant that `draft` resolves to. The toggles display it, so the user sees whatever was inferred. */
  timeMs: number | null;
  timeFormat: TimeFormat;
  placeholder?: string;
  onChange(draft: TimeDraft): void;
};

export function TimeField(props: Props): ReactElement {
  const { label, draft, timeMs, timeFormat, placeholder, errorMessage, onChange, onBlur } = props;
  const { timeZone, clockFormat } = timeFormat;
  const occurrencesMs = timeMs === null ? [] : listOccurrences(getWallTimeMs(timeMs, timeZone), timeZone);
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <TextField
          label={label}
          value={draft.text}
          onChangeText={(text) => onChange({ ...draft, text })}
          onBlur={onBlur}
          isInvalid={errorMessage !== undefined}
          placeholder={placeholder ?? (clockFormat === "12" ? "h:mm" : "hh:mm")}
          // Number pads have neither a colon nor letters. For this type, Android shows its full keyboard.
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          selectTextOnFocus
          style={styles.input}
        />
        {clockFormat === "12" && (
          <SegmentedControl
            label={`${label}, AM or PM`}
            options={MERIDIEMS.map((value) => ({ value, label: value, spokenLabel: `${label} ${value}` }))}
            value={timeMs === null ? draft.meridiem : getMeridiem(timeMs, timeZone)}
            onChange={(meridiem) => onChange(selectMeridiem(draft, meridiem))}
          />
        )}
      </View>
      {errorMessage !== undefined && <ErrorText>{errorMessage}</ErrorText>}
      {timeMs !== null && occurrencesMs.length > 1 && (
        <LabeledControl label="The clocks went back, so this time happened twice.">
          <SegmentedControl
            label={`${label}, before or after the clock change`}
            options={occurrencesMs.map((occurrenceMs, index) => ({
              value: index,
              label: `${index === 0 ? "First" : "Second"} (${getZoneAbbreviation(occurrenceMs, timeZone)})`,
            }))}
            value={occurrencesMs.indexOf(timeMs)}
            onChange={(occurrenceIndex) => onChange({ ...draft, occurrenceIndex })}
          />
        </LabeledControl>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  input: { flex: 1 },
});
