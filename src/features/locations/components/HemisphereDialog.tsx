import type { ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";

import { AppDialog } from "@/components/AppDialog";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { type Axis, AXIS_NAMES, getHemisphere, HEMISPHERE_LABELS } from "@/features/coordinates/axes";
import type { Coordinates } from "@/features/coordinates/Coordinates";
import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { listReflections } from "@/features/locations/findLikelyMirror";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { CONTROL_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";

import { HemisphereButton } from "./HemisphereButton";

const CONTENT_HEIGHT_FRACTION = 0.5;

type Props = {
  /** The position with its unsigned angles read as north and east. */
  position: Coordinates;
  /** The result of `findLikelyMirror` for `position`. */
  mirror: Coordinates;
  message?: string;
  onChoose(position: Coordinates): void;
  onCancel(): void;
};

function getTitle(axes: readonly Axis[]): string {
  if (!axes.includes("lat")) return "East or west?";
  return axes.includes("lon") ? "North or south, east or west?" : "North or south?";
}

/** Asks which hemisphere was meant on each axis where `position` and `mirror` differ. `mirror` is listed first. */
export function HemisphereDialog(props: Props): ReactElement {
  const { position, mirror, message = "These coordinates don’t say. Which did you mean?", onChoose, onCancel } = props;
  const coordFormat = useSetting("coordFormat");
  const maxHeight = useWindowDimensions().height * CONTENT_HEIGHT_FRACTION;
  const axes = AXIS_NAMES.filter((axis) => position[axis] !== mirror[axis]);
  return (
    <AppDialog
      title={getTitle(axes)}
      onDismiss={onCancel}
      actions={<Button variant="text" label="Cancel" onPress={onCancel} />}
    >
      <ScrollView keyboardShouldPersistTaps="handled" style={{ maxHeight }} contentContainerStyle={styles.content}>
        <AppText color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {message}
        </AppText>
        {listReflections(mirror, axes).map((choice, index) => {
          const label = axes.map((axis) => HEMISPHERE_LABELS[getHemisphere(choice[axis], axis)]).join(" and ");
          return (
            <HemisphereButton
              key={label}
              label={label}
              coordinatesText={formatCoordinates(choice, coordFormat)}
              isLikely={index === 0}
              onPress={() => onChoose(choice)}
            />
          );
        })}
      </ScrollView>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
});
