import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { RowCard } from "@/components/RowCard";
import {
  describeCurrentLocationMerge,
  describeRecordMerge,
  describeSettingsMerge,
} from "@/features/backup/backupMessages";
import type { RestorePlan } from "@/features/backup/planRestore";
import { CURRENT_LOCATION_NAME } from "@/features/locations/Location";
import { SPACING } from "@/theme/metrics";
import { formatCount } from "@/utils/formatCount";

type RowProps = { icon: IconName; label: string; description: string };

function SummaryRow({ icon, label, description }: RowProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${description}`} style={styles.row}>
      <Icon name={icon} size={22} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </View>
  );
}

export function RestoreSummaryCard({ plan }: { plan: RestorePlan }): ReactElement {
  const { savedLocations, currentLocation, trips } = plan.backup;
  return (
    <RowCard title="In this backup">
      {savedLocations.length > 0 && (
        <SummaryRow
          icon="location-outline"
          label={formatCount(savedLocations.length, "place")}
          description={describeRecordMerge(plan.savedLocations)}
        />
      )}
      {currentLocation !== null && (
        <SummaryRow
          icon="navigate-outline"
          label={CURRENT_LOCATION_NAME}
          description={describeCurrentLocationMerge(plan.currentLocation)}
        />
      )}
      {trips.length > 0 && (
        <SummaryRow
          icon="book-outline"
          label={formatCount(trips.length, "trip")}
          description={describeRecordMerge(plan.log)}
        />
      )}
      <SummaryRow icon="settings-outline" label="Settings" description={describeSettingsMerge(plan.settings)} />
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
