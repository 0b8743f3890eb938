import { type ReactElement, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Segment } from "@/components/Segment";
import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { WAYPOINT_ERROR_MESSAGES } from "@/features/waypoints/importMessages";
import type { ImportPlan } from "@/features/waypoints/planImport";
import type { SkippedWaypoint, Waypoint } from "@/features/waypoints/Waypoint";
import { SCREEN_PADDING, SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";

type GroupName = keyof ImportPlan;
type Group = { label: string; description: string; emptyText: string; icon: IconName; color: ColorName };

const GROUP_NAMES: GroupName[] = ["newLocations", "duplicateWaypoints", "skippedWaypoints"];
const GROUPS: Record<GroupName, Group> = {
  newLocations: {
    label: "New",
    description: "These will be added to your places.",
    emptyText: "This file has nothing new to add.",
    icon: "location-outline",
    color: "accent",
  },
  duplicateWaypoints: {
    label: "Duplicate",
    description: "These spots are already saved, maybe under another name, or repeat in the file. They’ll be skipped.",
    emptyText: "This file has no duplicates.",
    icon: "copy-outline",
    color: "textSecondary",
  },
  skippedWaypoints: {
    label: "Invalid",
    description: "These can’t be read and will be skipped.",
    emptyText: "This file has no invalid waypoints.",
    icon: "alert-circle-outline",
    color: "error",
  },
};

function WaypointRow({ waypoint, group }: { waypoint: Waypoint | SkippedWaypoint; group: Group }): ReactElement {
  const { colors } = useTheme();
  const coordFormat = useSetting("coordFormat");
  const detail =
    "errorCode" in waypoint ? WAYPOINT_ERROR_MESSAGES[waypoint.errorCode] : formatCoordinates(waypoint, coordFormat);
  return (
    <View accessible aria-label={`${waypoint.name}, ${detail}`} style={[styles.row, { borderColor: colors.border }]}>
      <Icon name={group.icon} size={22} color={group.color} />
      <View style={styles.fill}>
        <AppText variant="bodyStrong">{waypoint.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

/** Lists one group of `plan` at a time, starting with the first that is not empty. */
export function ImportPreviewList({ plan }: { plan: ImportPlan }): ReactElement {
  const [groupName, setGroupName] = useState(GROUP_NAMES.find((name) => plan[name].length > 0) ?? "newLocations");
  const group = GROUPS[groupName];

  const header = (
    <View style={styles.header}>
      <View role="tablist" aria-label="Waypoints in the file" style={styles.tabs}>
        {GROUP_NAMES.map((name) => (
          <Segment
            key={name}
            role="tab"
            label={GROUPS[name].label}
            spokenLabel={`${GROUPS[name].label}, ${plan[name].length}`}
            isSelected={name === groupName}
            onPress={() => setGroupName(name)}
            style={styles.tab}
          >
            <AppText variant="largeValue" color={plan[name].length > 0 ? GROUPS[name].color : "textSecondary"}>
              {plan[name].length}
            </AppText>
          </Segment>
        ))}
      </View>
      <AppText color="textSecondary">{plan[groupName].length > 0 ? group.description : group.emptyText}</AppText>
    </View>
  );
  return (
    <FlatList<Waypoint | SkippedWaypoint>
      data={plan[groupName]}
      renderItem={({ item }) => <WaypointRow waypoint={item} group={group} />}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  tabs: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tab: { flexGrow: 1, minWidth: "30%", paddingVertical: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm, borderTopWidth: 1 },
  fill: { flex: 1 },
});
