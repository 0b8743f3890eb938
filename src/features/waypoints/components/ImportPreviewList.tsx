import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { FilterField } from "@/components/FilterField";
import { sortByDistance } from "@/features/coordinates/sortByDistance";
import { useDistanceOrigin } from "@/features/waypoints/hooks/useDistanceOrigin";
import type { WaypointSelection } from "@/features/waypoints/hooks/useWaypointSelection";
import { IMPORT_GROUP_NAMES, type ImportPlan } from "@/features/waypoints/planImport";
import type { SkippedWaypoint, Waypoint } from "@/features/waypoints/Waypoint";
import { SCREEN_PADDING, SPACING } from "@/theme/metrics";
import { filterByName, MIN_FILTERABLE_COUNT } from "@/utils/filterByName";

import { ImportGroupTabs } from "./ImportGroupTabs";
import { SelectionButtons } from "./SelectionButtons";
import { SortControl, type SortOrder } from "./SortControl";
import { ExcludedWaypointRow, NewWaypointRow } from "./WaypointRows";

/** The height of the mounted rows, in viewports. */
const WINDOW_SIZE = 7;

type Row = Waypoint | SkippedWaypoint;
type Props = { plan: ImportPlan; selection: WaypointSelection };

/** Lists one group of `plan` at a time, starting with the first that is not empty. */
export function ImportPreviewList({ plan, selection }: Props): ReactElement {
  const [groupName, setGroupName] = useState(
    IMPORT_GROUP_NAMES.find((name) => plan[name].length > 0) ?? "newWaypoints",
  );
  const [sortOrder, setSortOrder] = useState<SortOrder>("file");
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const origin = useDistanceOrigin();
  const sortPosition = sortOrder === "distance" ? origin.position : null;
  const isNewGroup = groupName === "newWaypoints";

  const sortedWaypoints = useMemo(
    () => (sortPosition === null ? plan.newWaypoints : sortByDistance(plan.newWaypoints, sortPosition)),
    [plan, sortPosition],
  );
  const listedWaypoints = useMemo(() => filterByName(sortedWaypoints, deferredQuery), [sortedWaypoints, deferredQuery]);
  const rows = useMemo(
    () => (groupName === "newWaypoints" ? listedWaypoints : filterByName<Row>(plan[groupName], deferredQuery)),
    [plan, groupName, listedWaypoints, deferredQuery],
  );

  function renderRow({ item }: { item: Row }): ReactElement {
    if (!isNewGroup || "errorCode" in item) return <ExcludedWaypointRow waypoint={item} />;
    const isSelected = selection.selectedWaypoints.has(item);
    return (
      <NewWaypointRow
        waypoint={item}
        origin={sortPosition}
        isSelected={isSelected}
        isDisabled={!isSelected && selection.remainingCount === 0}
        onToggle={selection.toggleWaypoint}
      />
    );
  }

  const hasChoice = isNewGroup && plan.newWaypoints.length > 1 && plan.availableCount > 0;
  const header = (
    <View style={[styles.header, !hasChoice && styles.paddedHeader]}>
      <ImportGroupTabs plan={plan} groupName={groupName} onChange={setGroupName} />
      {(plan[groupName].length >= MIN_FILTERABLE_COUNT || query !== "") && (
        <FilterField value={query} onChange={setQuery} />
      )}
      {hasChoice && (
        <>
          <SortControl sortOrder={sortOrder} origin={origin} onChange={setSortOrder} />
          {sortPosition !== null && (
            <AppText variant="caption" color="textSecondary">
              Distances from {origin.name}
            </AppText>
          )}
          <SelectionButtons listedWaypoints={listedWaypoints} selection={selection} />
        </>
      )}
    </View>
  );
  return (
    <FlatList<Row>
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListEmptyComponent={
        plan[groupName].length === 0 ? null : <AppText color="textSecondary">No match. Try another name.</AppText>
      }
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  header: { gap: SPACING.sm },
  paddedHeader: { paddingBottom: SPACING.sm },
});
