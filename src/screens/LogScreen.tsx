import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { IconButton } from "@/components/IconButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";
import { AnalysisView } from "@/features/log/components/AnalysisView";
import { ExportLogDialog } from "@/features/log/components/ExportLogDialog";
import { LogLoadStatus } from "@/features/log/components/LogLoadStatus";
import { TripList } from "@/features/log/components/TripList";
import { useAutomaticTask } from "@/features/log/hooks/useAutomaticTask";
import { useTrips, useTripStore } from "@/features/log/hooks/useTrips";
import { formatLogTotals } from "@/features/log/tripTexts";
import { SPACING } from "@/theme/metrics";

import type { StackScreenProps, TabParamList } from "./routes";

const VIEW_OPTIONS = [
  { value: "trips", label: "Trips" },
  { value: "analysis", label: "What works" },
] as const;

type Props = CompositeScreenProps<BottomTabScreenProps<TabParamList, "Log">, StackScreenProps<"Tabs">>;

export function LogScreen({ navigation, route }: Props): ReactElement {
  const view = route.params?.view ?? "trips";
  const trips = useTrips();
  const hasLocation = useActiveLocation() !== null;
  const loadTask = useAutomaticTask(useTripStore().loadTrips);
  const [isExportOpen, setIsExportOpen] = useState(false);

  const actions = (
    <>
      {trips !== null && trips.length > 0 && (
        <IconButton icon="share-outline" label="Export log" onPress={() => setIsExportOpen(true)} />
      )}
      {hasLocation && (
        <IconButton icon="add" label="Add a past trip" onPress={() => navigation.navigate("TripEditor", {})} />
      )}
    </>
  );
  const header = (
    <>
      <ScreenHeader overline={trips === null ? "Your trips" : formatLogTotals(trips)} title="Log" actions={actions} />
      <SegmentedControl
        label="Log view"
        segmentRole="tab"
        options={VIEW_OPTIONS}
        value={view}
        onChange={(nextView) => navigation.setParams({ view: nextView })}
        minSegmentWidth="40%"
        style={styles.views}
      />
    </>
  );
  const loadStatus = <LogLoadStatus loadTask={loadTask} />;

  return (
    <ScreenLayout header={header} isScrollable={view === "analysis"}>
      {view === "trips" ? (
        <TripList loadStatus={loadStatus} />
      ) : (
        <>
          {loadStatus}
          {trips !== null && <AnalysisView trips={trips} />}
        </>
      )}
      {isExportOpen && trips !== null && <ExportLogDialog trips={trips} onClose={() => setIsExportOpen(false)} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  views: { marginBottom: SPACING.xs },
});
