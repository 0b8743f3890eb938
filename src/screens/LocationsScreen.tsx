import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useDeferredValue, useMemo } from "react";
import { StyleSheet } from "react-native";

import { AppRefreshControl } from "@/components/AppRefreshControl";
import { Button } from "@/components/Button";
import { FilterField } from "@/components/FilterField";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SegmentedControl, type SegmentOption } from "@/components/SegmentedControl";
import { useWindRefresh } from "@/features/hunting/hooks/useWindRefresh";
import { CurrentLocationRow } from "@/features/locationList/components/CurrentLocationRow";
import { LocationList } from "@/features/locationList/components/LocationList";
import { useFilterText } from "@/features/locationList/hooks/useFilterText";
import { StorageNotice } from "@/features/locations/components/StorageNotice";
import { useActiveLocation, useSavedLocations } from "@/features/locations/hooks/useLocations";
import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { CompareOptionsButton } from "@/features/planning/components/CompareOptionsButton";
import { CompareView } from "@/features/planning/components/CompareView";
import { WeatherAttribution } from "@/features/weather/components/WeatherAttribution";
import { SPACING } from "@/theme/metrics";
import { filterByName, MIN_FILTERABLE_COUNT } from "@/utils/filterByName";
import { formatCount } from "@/utils/formatCount";

import type { LocationsView, TabParamList } from "./routes";

const VIEW_OPTIONS: SegmentOption<LocationsView>[] = [
  { value: "list", label: "List" },
  { value: "compare", label: "Compare" },
];

type Props = BottomTabScreenProps<TabParamList, "Locations">;

export function LocationsScreen({ route, navigation: tabNavigation }: Props): ReactElement {
  const navigation = useNavigation();
  // The view is a route param, so the tab bar preserves it and a navigation from `LocationHeader` resets it.
  const view = route.params?.view ?? "list";
  const locations = useSavedLocations();
  const activeLocationId = useActiveLocation()?.id;
  const [filterText, setFilterText] = useFilterText(locations.length);
  const query = useDeferredValue(filterText.trim());
  const matchingLocations = useMemo(() => filterByName(locations, query), [locations, query]);
  const { isAvailable: showsWind, isRefreshing, refreshWinds } = useWindRefresh();
  const openEditor = (): void => navigation.navigate("LocationEditor", {});

  const header = (
    <>
      <ScreenHeader
        overline={locations.length === 0 ? "No saved places" : formatCount(locations.length, "saved place")}
        title="Locations"
        actions={
          <>
            {view === "compare" && <CompareOptionsButton />}
            {view === "list" && showsWind && (
              <IconButton icon="refresh" label="Refresh wind" disabled={isRefreshing} onPress={refreshWinds} />
            )}
            <IconButton icon="add" label="New place" onPress={openEditor} />
          </>
        }
      />
      <SegmentedControl
        label="Locations view"
        segmentRole="tab"
        options={VIEW_OPTIONS}
        value={view}
        onChange={(nextView) => tabNavigation.setParams({ view: nextView })}
        minSegmentWidth="30%"
        style={styles.viewControl}
      />
      {view === "list" && (locations.length >= MIN_FILTERABLE_COUNT || filterText !== "") && (
        <FilterField value={filterText} onChange={setFilterText} />
      )}
    </>
  );
  const listHeader = (
    <>
      <StorageNotice />
      {query === "" && (
        <CurrentLocationRow isActive={activeLocationId === CURRENT_LOCATION_ID} onEnterManually={openEditor} />
      )}
    </>
  );
  const listFooter = (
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
      {showsWind && <WeatherAttribution />}
      <Button label="Add place" onPress={openEditor} />
      <Button variant="text" label="Import or export GPX" onPress={() => navigation.navigate("Transfer")} />
    </>
  );
  return (
    <ScreenLayout header={header} isScrollable={false}>
      {view === "compare" && <CompareView />}
      {view === "list" && (
        <LocationList
          locations={matchingLocations}
          activeLocationId={activeLocationId}
          header={listHeader}
          footer={listFooter}
          refreshControl={
            showsWind ? <AppRefreshControl refreshing={isRefreshing} onRefresh={refreshWinds} /> : undefined
          }
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  viewControl: { marginBottom: SPACING.xs },
});
