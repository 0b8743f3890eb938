import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Segment } from "@/components/Segment";
import { describeImportGroup } from "@/features/waypoints/describeImportGroup";
import { IMPORT_GROUP_NAMES, type ImportGroupName, type ImportPlan } from "@/features/waypoints/planImport";
import { SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { formatInteger } from "@/utils/formatCount";

const TABS: Record<ImportGroupName, { label: string; color: ColorName }> = {
  newWaypoints: { label: "New", color: "accent" },
  duplicateWaypoints: { label: "Duplicate", color: "textSecondary" },
  skippedWaypoints: { label: "Invalid", color: "error" },
};

type Props = { plan: ImportPlan; groupName: ImportGroupName; onChange(groupName: ImportGroupName): void };

/** The size of each group, and the description of the selected one. */
export function ImportGroupTabs({ plan, groupName, onChange }: Props): ReactElement {
  return (
    <>
      <View role="tablist" aria-label="Waypoints in the file" style={styles.tabs}>
        {IMPORT_GROUP_NAMES.map((name) => (
          <Segment
            key={name}
            role="tab"
            label={TABS[name].label}
            spokenLabel={`${TABS[name].label}, ${plan[name].length}`}
            isSelected={name === groupName}
            onPress={() => onChange(name)}
            style={styles.tab}
          >
            <AppText variant="value" color={plan[name].length > 0 ? TABS[name].color : "textSecondary"}>
              {formatInteger(plan[name].length)}
            </AppText>
          </Segment>
        ))}
      </View>
      <AppText variant="caption" color="textSecondary">
        {describeImportGroup(plan, groupName)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tab: { flexGrow: 1, minWidth: "30%", paddingVertical: SPACING.sm },
});
