import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import type { WaypointSelection } from "@/features/waypoints/hooks/useWaypointSelection";
import type { Waypoint } from "@/features/waypoints/Waypoint";
import { formatInteger } from "@/utils/formatCount";

type Props = {
  /** The filtered waypoints, in the order of the list. */
  listedWaypoints: readonly Waypoint[];
  selection: WaypointSelection;
};

export function SelectionButtons({ listedWaypoints, selection }: Props): ReactElement {
  const { selectedWaypoints, remainingCount } = selection;
  const unselectedWaypoints = listedWaypoints.filter((waypoint) => !selectedWaypoints.has(waypoint));
  const isPartial = remainingCount > 0 && remainingCount < unselectedWaypoints.length;
  return (
    <View style={styles.row}>
      <Button
        variant="text"
        label={isPartial ? `Select first ${formatInteger(remainingCount)}` : "Select all"}
        disabled={remainingCount === 0 || unselectedWaypoints.length === 0}
        onPress={() => selection.selectWaypoints(unselectedWaypoints)}
      />
      <Button
        variant="text"
        label="Select none"
        disabled={selectedWaypoints.size === 0}
        onPress={selection.clearSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
