import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { Coordinates } from "@/features/coordinates/Coordinates";
import { formatCoordinates } from "@/features/coordinates/formatCoordinates";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { WAYPOINT_ERROR_MESSAGES } from "@/features/waypoints/importMessages";
import type { SkippedWaypoint, Waypoint } from "@/features/waypoints/Waypoint";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { formatDistance } from "@/utils/formatUnits";

type NewWaypointRowProps = {
  waypoint: Waypoint;
  origin: Coordinates | null;
  isSelected: boolean;
  isDisabled: boolean;
  onToggle(waypoint: Waypoint): void;
};

function RowText({ name, detail }: { name: string; detail: string }): ReactElement {
  return (
    <View style={styles.text}>
      <AppText variant="bodyStrong">{name}</AppText>
      <AppText variant="caption" color="textSecondary">
        {detail}
      </AppText>
    </View>
  );
}

export const NewWaypointRow = memo(function NewWaypointRow(props: NewWaypointRowProps): ReactElement {
  const { waypoint, origin, isSelected, isDisabled, onToggle } = props;
  const { colors } = useTheme();
  const lengthUnit = useSetting("lengthUnit");
  const positionText = formatCoordinates(waypoint, useSetting("coordFormat"));
  const distanceText = origin && formatDistance(getDistanceKm(origin, waypoint), lengthUnit);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[waypoint.name, positionText, distanceText].filter((text) => text !== null).join(", ")}
      disabled={isDisabled}
      onPress={() => onToggle(waypoint)}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <Icon
        name={isSelected ? "checkbox" : "square-outline"}
        size={24}
        color={isSelected ? "accent" : "textSecondary"}
      />
      <RowText name={waypoint.name} detail={positionText} />
      {distanceText !== null && (
        <AppText variant="caption" color="textSecondary" style={styles.distance}>
          {distanceText}
        </AppText>
      )}
    </Touchable>
  );
});

/** The row of a duplicate or invalid waypoint. */
export function ExcludedWaypointRow({ waypoint }: { waypoint: Waypoint | SkippedWaypoint }): ReactElement {
  const { colors } = useTheme();
  const coordFormat = useSetting("coordFormat");
  const isInvalid = "errorCode" in waypoint;
  const detail = isInvalid ? WAYPOINT_ERROR_MESSAGES[waypoint.errorCode] : formatCoordinates(waypoint, coordFormat);
  return (
    <View accessible aria-label={`${waypoint.name}, ${detail}`} style={[styles.row, { borderColor: colors.border }]}>
      <Icon
        name={isInvalid ? "alert-circle-outline" : "copy-outline"}
        size={24}
        color={isInvalid ? "error" : "textSecondary"}
      />
      <RowText name={waypoint.name} detail={detail} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
  distance: { maxWidth: "30%", textAlign: "right" },
});
