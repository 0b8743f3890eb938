import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Segment } from "@/components/Segment";
import { TIDE_STAGES, type TideStage } from "@/features/locations/Location";
import { TIDE_STAGE_LABELS } from "@/features/tides/tideLabels";
import { SPACING } from "@/theme/metrics";

type Props = { stages: TideStage[]; onChange(stages: TideStage[]): void };

export function TideStagePicker({ stages, onChange }: Props): ReactElement {
  function toggleStage(toggledStage: TideStage): void {
    onChange(
      TIDE_STAGES.filter((stage) => (stage === toggledStage ? !stages.includes(stage) : stages.includes(stage))),
    );
  }

  return (
    <View style={styles.picker}>
      <View>
        <AppText variant="bodyStrong">Preferred stages</AppText>
        <AppText variant="caption" color="textSecondary">
          Compare recommends times in the stages that you pick. Near means within 2 hours. Pick none if any will do.
        </AppText>
      </View>
      <View style={styles.grid}>
        {TIDE_STAGES.map((stage) => (
          <Segment
            key={stage}
            role="checkbox"
            label={TIDE_STAGE_LABELS[stage]}
            isSelected={stages.includes(stage)}
            onPress={() => toggleStage(stage)}
            style={styles.stage}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  stage: { flexGrow: 1, flexBasis: "40%" },
});
