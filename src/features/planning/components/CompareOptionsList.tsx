import { type ReactElement, useMemo, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { CheckboxRow } from "@/components/CheckboxRow";
import { FilterField } from "@/components/FilterField";
import { RowCard } from "@/components/RowCard";
import { SectionLabel } from "@/components/SectionLabel";
import { SwitchRow } from "@/components/SwitchRow";
import { sortByDistance } from "@/features/coordinates/sortByDistance";
import { MAX_NEIGHBOR_DISTANCE_KM } from "@/features/locations/listNeighbors";
import type { Location } from "@/features/locations/Location";
import { MAX_COMPARED_LOCATION_COUNT } from "@/features/planning/comparedLocations";
import { formatComparedCount, formatRelativePosition } from "@/features/planning/comparisonLabels";
import { useComparedLocations } from "@/features/planning/hooks/useComparedLocations";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { useScrollContentStyle } from "@/hooks/useScrollContentStyle";
import { useSnackbar } from "@/hooks/useSnackbar";
import { CARD_GAP, SPACING } from "@/theme/metrics";
import { filterByName, MIN_FILTERABLE_COUNT } from "@/utils/filterByName";
import { formatDistance } from "@/utils/formatUnits";

import { WindLimitCard } from "./WindLimitCard";

/** The wind limit and the choice of locations. Every change is stored at once. */
export function CompareOptionsList({ activeLocation }: { activeLocation: Location }): ReactElement {
  const { allLocations, comparedLocations } = useComparedLocations(activeLocation);
  const sortedLocations = useMemo(() => sortByDistance(allLocations, activeLocation), [allLocations, activeLocation]);
  const chosenIds = useSetting("comparedLocationIds") ?? [];
  const lengthUnit = useSetting("lengthUnit");
  const updateSettings = useUpdateSettings();
  const { showMessage } = useSnackbar();
  const contentStyle = useScrollContentStyle();
  const [query, setQuery] = useState("");
  const comparedIds = comparedLocations.map(({ id }) => id);
  const isAutomatic = !comparedIds.some((id) => chosenIds.includes(id));

  function toggleLocation(locationId: string): void {
    const ids = comparedIds.includes(locationId)
      ? comparedIds.filter((id) => id !== locationId)
      : [...comparedIds, locationId];
    if (ids.length === 0) {
      showMessage("Compare needs at least one place.");
    } else if (ids.length > MAX_COMPARED_LOCATION_COUNT) {
      showMessage(`You can compare up to ${MAX_COMPARED_LOCATION_COUNT} places. Uncheck one first.`);
    } else {
      updateSettings({ comparedLocationIds: ids });
    }
  }

  function renderLocation(location: Location): ReactElement {
    const isCompared = comparedIds.includes(location.id);
    return (
      <View style={styles.inset}>
        <CheckboxRow
          isChecked={isCompared}
          label={location.name}
          description={formatRelativePosition(location, activeLocation, lengthUnit)}
          onPress={() => toggleLocation(location.id)}
        />
      </View>
    );
  }

  const header = (
    <View style={styles.header}>
      <WindLimitCard />
      <RowCard title="Places">
        <SwitchRow
          label="Nearby places"
          description={`The active place and the nearest within ${formatDistance(MAX_NEIGHBOR_DISTANCE_KM, lengthUnit)}, up to ${MAX_COMPARED_LOCATION_COUNT}.`}
          value={isAutomatic}
          onChange={(value) => updateSettings({ comparedLocationIds: value ? null : comparedIds })}
        />
      </RowCard>
      <View style={styles.inset}>
        <SectionLabel>{formatComparedCount(comparedIds.length, allLocations.length)}</SectionLabel>
      </View>
      {allLocations.length >= MIN_FILTERABLE_COUNT && <FilterField value={query} onChange={setQuery} />}
    </View>
  );

  return (
    <FlatList
      data={filterByName(sortedLocations, query)}
      renderItem={({ item }) => renderLocation(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={<AppText color="textSecondary">No match. Try another name.</AppText>}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: CARD_GAP },
  inset: { paddingHorizontal: SPACING.md },
});
