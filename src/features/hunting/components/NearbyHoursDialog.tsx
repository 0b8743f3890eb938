import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions } from "react-native";

import { AppDialog } from "@/components/AppDialog";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { CheckboxRow } from "@/components/CheckboxRow";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { formatShootingOffsets } from "@/features/hunting/formatShootingWindow";
import type { Location, ShootingHours } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { CONTROL_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";
import { formatCount } from "@/utils/formatCount";
import { formatDistance } from "@/utils/formatUnits";

const LIST_HEIGHT_FRACTION = 0.46;

type Props = {
  origin: Location;
  targets: readonly Location[];
  shootingHours: ShootingHours;
  onConfirm(locationIds: string[]): void;
  onCancel(): void;
};

/** Lists the `targets` with the hours that they would lose. All start checked. */
export function NearbyHoursDialog({ origin, targets, shootingHours, onConfirm, onCancel }: Props): ReactElement {
  const lengthUnit = useSetting("lengthUnit");
  const maxHeight = useWindowDimensions().height * LIST_HEIGHT_FRACTION;
  const [checkedIds, setCheckedIds] = useState(() => targets.map(({ id }) => id));

  function renderTarget(target: Location): ReactElement {
    const isChecked = checkedIds.includes(target.id);
    const distanceText = formatDistance(getDistanceKm(origin, target), lengthUnit);
    const hoursText = target.shootingHours ? `now ${formatShootingOffsets(target.shootingHours)}` : "no hours set";
    return (
      <CheckboxRow
        isChecked={isChecked}
        label={target.name}
        description={`${distanceText} · ${hoursText}`}
        onPress={() =>
          setCheckedIds(isChecked ? checkedIds.filter((id) => id !== target.id) : [...checkedIds, target.id])
        }
      />
    );
  }

  return (
    <AppDialog
      title="Apply to nearby places"
      onDismiss={onCancel}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onCancel} />
          <Button
            variant="text"
            label="Apply and save"
            disabled={checkedIds.length === 0}
            onPress={() => onConfirm(checkedIds)}
          />
        </>
      }
    >
      <FlatList
        data={targets}
        renderItem={({ item }) => renderTarget(item)}
        ListHeaderComponent={
          <AppText color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            Shooting hours become {formatShootingOffsets(shootingHours)} at {origin.name} and at{" "}
            {formatCount(checkedIds.length, "checked place")}.
          </AppText>
        }
        style={{ maxHeight }}
        contentContainerStyle={styles.list}
      />
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
});
