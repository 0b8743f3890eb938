import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { AppRefreshControl } from "@/components/AppRefreshControl";
import { Button } from "@/components/Button";
import { FilterField } from "@/components/FilterField";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { SectionLabel } from "@/components/SectionLabel";
import { useWindRefresh } from "@/features/hunting/hooks/useWindRefresh";
import { useFilterText } from "@/features/locationList/hooks/useFilterText";
import { sortLocations } from "@/features/locationList/sortLocations";
import { StorageNotice } from "@/features/locations/components/StorageNotice";
import { useActiveLocation, useLocation, useSavedLocations } from "@/features/locations/hooks/useLocations";
import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { WeatherFooter } from "@/features/weather/components/WeatherFooter";
import { SCREEN_PADDING, SPACING } from "@/theme/metrics";
import { filterByName, MIN_FILTERABLE_COUNT } from "@/utils/filterByName";

import { CurrentLocationRow } from "./CurrentLocationRow";
import { LocationList } from "./LocationList";

export function LocationListView(): ReactElement {
  const navigation = useNavigation();
  const locations = useSavedLocations();
  const activeLocation = useActiveLocation();
  const sortKey = useSetting("locationSortKey");
  const fallbackOrigin = sortKey === "distance" ? activeLocation : null;
  const origin = useLocation(CURRENT_LOCATION_ID) ?? fallbackOrigin;
  const [filterText, setFilterText] = useFilterText(locations.length);
  const query = useDeferredValue(filterText.trim());
  const sortedLocations = useMemo(() => sortLocations(locations, sortKey, origin), [locations, sortKey, origin]);
  const matchingLocations = useMemo(() => filterByName(sortedLocations, query), [sortedLocations, query]);
  const { firstBatch, isRefreshing, refreshWinds } = useWindRefresh();
  const showsWind = firstBatch.length > 0;
  const showsFilter = locations.length >= MIN_FILTERABLE_COUNT || filterText !== "";
  const openEditor = (): void => navigation.navigate("LocationEditor", {});

  const header = (
    <>
      <StorageNotice />
      {query === "" && (
        <CurrentLocationRow
          isActive={activeLocation?.id === CURRENT_LOCATION_ID}
          promptText={
            fallbackOrigin === null
              ? "Use GPS for times wherever you are"
              : "Distances are from the active place. Use GPS to measure from where you are."
          }
          onEnterManually={openEditor}
        />
      )}
    </>
  );
  const footer = (
    <>
      {locations.length === 0 && (
        <Notice
          icon="map-outline"
          title="Add a place or use GPS"
          message="Save your spots to compare today’s rating and the next period at each."
        />
      )}
      {locations.length > 0 && matchingLocations.length === 0 && (
        <Notice
          icon="search-outline"
          title="No place has that name"
          message="Check the spelling, or try fewer letters."
        />
      )}
      <WeatherFooter locations={firstBatch} />
      <Button label="Add place" onPress={openEditor} />
      <Button variant="text" label="Import or export" onPress={() => navigation.navigate("Transfer")} />
    </>
  );
  return (
    <>
      {(showsFilter || showsWind) && (
        <View style={[styles.toolbar, showsWind && styles.toolbarWithButton]}>
          <View style={styles.toolbarContent}>
            {showsFilter ? (
              <FilterField value={filterText} onChange={setFilterText} />
            ) : (
              <SectionLabel>Right now</SectionLabel>
            )}
          </View>
          {showsWind && (
            <IconButton icon="refresh" label="Refresh wind" disabled={isRefreshing} onPress={refreshWinds} />
          )}
        </View>
      )}
      <LocationList
        // Another order starts at the top.
        key={sortKey}
        locations={matchingLocations}
        activeLocationId={activeLocation?.id}
        origin={origin}
        header={header}
        footer={footer}
        refreshControl={
          showsWind ? <AppRefreshControl refreshing={isRefreshing} onRefresh={refreshWinds} /> : undefined
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", paddingHorizontal: SCREEN_PADDING },
  toolbarWithButton: { paddingRight: SCREEN_PADDING - SPACING.sm },
  toolbarContent: { flex: 1 },
});
