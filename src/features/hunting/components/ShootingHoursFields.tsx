import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { SegmentedControl } from "@/components/SegmentedControl";
import { SwitchRow } from "@/components/SwitchRow";
import { TextField } from "@/components/TextField";
import { parseOffsetMinutes } from "@/features/hunting/parseOffsetMinutes";
import type { ShootingHoursDraft } from "@/features/hunting/shootingHoursDraft";
import { MAX_SHOOTING_OFFSET_MINUTES } from "@/features/locations/Location";

const MIN_COLUMN_WIDTH = 172;
const PRESET_BEFORE_SUNRISE_TEXT = "30";
/** Each value is the preset's minutes after sunset. */
const PRESET_OPTIONS = [
  { value: "30", label: "30 / 30", spokenLabel: "30 minutes before sunrise to 30 minutes after sunset" },
  { value: "0", label: "30 / 0", spokenLabel: "30 minutes before sunrise to sunset" },
];

type Props = {
  draft: ShootingHoursDraft;
  onChange(draft: ShootingHoursDraft): void;
  /** A row at the end of the card. */
  children?: ReactNode;
};

export function ShootingHoursFields({ draft, onChange, children }: Props): ReactElement {
  function renderOffsetField(label: string, fieldName: "beforeSunriseText" | "afterSunsetText"): ReactElement {
    const isValid = parseOffsetMinutes(draft[fieldName]) !== null;
    return (
      <TextField
        label={label}
        value={draft[fieldName]}
        onChangeText={(text) => onChange({ ...draft, [fieldName]: text })}
        errorMessage={isValid ? undefined : `Enter whole minutes from 0 to ${MAX_SHOOTING_OFFSET_MINUTES}.`}
        keyboardType="number-pad"
        returnKeyType="done"
      />
    );
  }

  return (
    <Card title="Shooting hours">
      <SwitchRow
        label="Show shooting hours"
        value={draft.isEnabled}
        onChange={(isEnabled) => onChange({ ...draft, isEnabled })}
      />
      {draft.isEnabled && (
        <>
          <SegmentedControl
            label="Presets"
            options={PRESET_OPTIONS}
            value={draft.beforeSunriseText === PRESET_BEFORE_SUNRISE_TEXT ? draft.afterSunsetText : null}
            onChange={(afterSunsetText) =>
              onChange({ ...draft, beforeSunriseText: PRESET_BEFORE_SUNRISE_TEXT, afterSunsetText })
            }
          />
          <Columns minColumnWidth={MIN_COLUMN_WIDTH}>
            {renderOffsetField("Minutes before sunrise", "beforeSunriseText")}
            {renderOffsetField("Minutes after sunset", "afterSunsetText")}
          </Columns>
          <AppText variant="caption" color="textSecondary">
            The start is rounded up to the minute and the end down, so 30 minutes before a 7:29 sunrise can show as
            7:00.
          </AppText>
        </>
      )}
      <AppText variant="caption" color="textSecondary">
        You set these yourself. Local regulations decide the legal hours.
      </AppText>
      {children}
    </Card>
  );
}
