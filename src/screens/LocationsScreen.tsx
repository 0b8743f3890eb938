import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SegmentedControl, type SegmentOption } from "@/components/SegmentedControl";
import { LocationListView } from "@/features/locationList/components/LocationListView";
import { SortLocationsButton } from "@/features/locationList/components/SortLocationsButton";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { LazyLocationsMap } from "@/features/map/components/lazyMaps";
import { CompareOptionsButton } from "@/features/planning/components/CompareOptionsButton";
import { CompareView } from "@/features/planning/components/CompareView";
import { RefreshProgressCard } from "@/features/weather/components/RefreshProgressCard";
import { useStoreValue } from "@/hooks/useStoreValue";
import { SPACING } from "@/theme/metrics";
import { formatCount } from "@/utils/formatCount";

import type { LocationsView, TabParamList } from "./routes";

const VIEW_OPTIONS: SegmentOption<LocationsView>[] = [
  { value: "list", label: "List" },
  { value: "compare", label: "Compare" },
  { value: "map", label: "Map" },
];

type Props = BottomTabScreenProps<TabParamList, "Locations">;

export function LocationsScreen({ route, navigation: tabNavigation }: Props): ReactElement {
  const navigation = useNavigation();
  // The view is a route param, so the tab bar preserves it and a navigation from `LocationHeader` resets it.
  const view = route.params?.view ?? "list";
  const locationCount = useStoreValue(useLocationStore(), ({ savedLocations }) => savedLocations.length);

  const header = (
    <>
      <ScreenHeader
        overline={locationCount === 0 ? "No saved places" : formatCount(locationCount, "saved place")}
        title="Locations"
        actions={
          <>
            {view === "list" && locationCount > 1 && <SortLocationsButton />}
            {view === "compare" && <CompareOptionsButton />}
            <IconButton icon="add" label="New place" onPress={() => navigation.navigate("LocationEditor", {})} />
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
    </>
  );
  return (
    <ScreenLayout header={header} isScrollable={false}>
      {view === "list" && <LocationListView />}
      {view === "compare" && <CompareView />}
      {view === "map" && <LazyLocationsMap />}
      {view !== "map" && <RefreshProgressCard />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  viewControl: { marginBottom: SPACING.xs },
});
