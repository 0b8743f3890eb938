import type { ReactElement } from "react";
import { type KeyboardTypeOptions, Platform, StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ErrorText } from "@/components/ErrorText";
import { SegmentedControl } from "@/components/SegmentedControl";
import { TextField } from "@/components/TextField";
import { AXES, type Axis, type Hemisphere, HEMISPHERE_LABELS } from "@/features/coordinates/axes";
import type { CoordinateFormat } from "@/features/coordinates/formatCoordinates";
import {
  ANGLE_FIELDS,
  type AngleDraft,
  type AngleError,
  type AngleField,
  convertAngleDraft,
  getSelectedHemisphere,
  isAngleDraftBlank,
  parseAngleDraft,
} from "@/features/locationEditor/angleDraft";
import { ANGLE_ERROR_MESSAGES } from "@/features/locationEditor/inputErrorMessages";
import { CONTROL_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";

const AXIS_LABELS = { lat: "Latitude", lon: "Longitude" };
const FIELD_LABELS = { degrees: "Degrees", minutes: "Minutes", seconds: "Seconds" };
const OTHER_FORMAT_PREFIXES = { decimal: "Check the Decimal entry. ", dms: "Check the DMS entry. " };
/** The width that the fields of each format and their labels need, in dp at a font scale of 1. */
const MIN_FIELDS_WIDTHS = { decimal: 130, dms: 198 };

function getKeyboardType(format: CoordinateFormat, field: AngleField): KeyboardTypeOptions {
  // The decimal pad of iOS has no minus key.
  if (format === "decimal") return Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric";
  return field === "degrees" ? "number-pad" : "decimal-pad";
}

/** Incomplete input gets a hint, and invalid input gets an alert. */
function AngleErrorText({ error, prefix }: { error: AngleError; prefix: string }): ReactElement {
  const message = prefix + ANGLE_ERROR_MESSAGES[error.errorCode];
  if (error.field !== null) return <ErrorText>{message}</ErrorText>;
  return (
    <AppText variant="caption" color="textSecondary">
      {message}
    </AppText>
  );
}

type Props = {
  axis: Axis;
  format: CoordinateFormat;
  draft: AngleDraft;
  onChangeText(field: AngleField, text: string): void;
  onChangeHemisphere(hemisphere: Hemisphere): void;
};

export function AngleCard({ axis, format, draft, onChangeText, onChangeHemisphere }: Props): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, CONTROL_MAX_FONT_SCALE);
  const displayedDraft = convertAngleDraft(draft, axis, format);
  const fields: readonly AngleField[] = format === "dms" ? ANGLE_FIELDS : ["degrees"];
  const hemispheres = [AXES[axis].positive, AXES[axis].negative];
  const result = parseAngleDraft(draft, axis);
  const error = result.ok || isAngleDraftBlank(draft) ? null : result;
  const isEditedFormat = draft.format === format;
  const errorPrefix = isEditedFormat ? "" : OTHER_FORMAT_PREFIXES[draft.format];

  return (
    <Card title={AXIS_LABELS[axis]}>
      <View style={styles.row}>
        <View style={[styles.fields, { flexBasis: MIN_FIELDS_WIDTHS[format] * fontScale }]}>
          {fields.map((field) => (
            <TextField
              key={`${format}-${field}`}
              label={FIELD_LABELS[field]}
              spokenLabel={format === "dms" ? `${AXIS_LABELS[axis]} ${field}` : AXIS_LABELS[axis]}
              value={displayedDraft[field]}
              onChangeText={(text) => onChangeText(field, text)}
              isInvalid={isEditedFormat && error?.field === field}
              keyboardType={getKeyboardType(format, field)}
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
              style={styles.field}
              contentStyle={format === "dms" && styles.dmsText}
            />
          ))}
        </View>
        <SegmentedControl
          label={`${AXIS_LABELS[axis]} hemisphere`}
          options={hemispheres.map((value) => ({ value, label: value, spokenLabel: HEMISPHERE_LABELS[value] }))}
          value={getSelectedHemisphere(displayedDraft, axis)}
          onChange={onChangeHemisphere}
          style={styles.hemispheres}
        />
      </View>
      {error !== null && <AngleErrorText error={error} prefix={errorPrefix} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: SPACING.sm },
  // The fields take nearly all of the spare width. Hemispheres that wrap on a narrow screen fill their own line.
  fields: { flexDirection: "row", gap: SPACING.sm, flexGrow: 100, flexShrink: 1 },
  dmsText: { paddingHorizontal: 0, textAlign: "center" },
  field: { flex: 1 },
  hemispheres: { flexGrow: 1, flexBasis: 2 * MIN_TOUCH_SIZE + SPACING.sm, flexWrap: "nowrap" },
});
