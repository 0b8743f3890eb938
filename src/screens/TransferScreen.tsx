import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { StorageNotice } from "@/features/locations/components/StorageNotice";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { ExportCard } from "@/features/waypoints/components/ExportCard";
import { ImportCard } from "@/features/waypoints/components/ImportCard";
import { ImportPreview } from "@/features/waypoints/components/ImportPreview";
import type { ImportPlan } from "@/features/waypoints/planImport";
import { useStoreValue } from "@/hooks/useStoreValue";

import type { StackScreenProps } from "./routes";

/** The actions that Android Back and the iOS swipe dispatch. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

export function TransferScreen({ navigation }: StackScreenProps<"Transfer">): ReactElement {
  const hasLoadFailed = useStoreValue(useLocationStore(), (state) => state.hasLoadFailed);
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const closePreview = (): void => setPlan(null);

  usePreventRemove(plan !== null, ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) closePreview();
    else navigation.dispatch(data.action);
  });

  function openLocations(): void {
    closePreview();
    navigation.navigate("Tabs", { screen: "Locations" }, { pop: true });
  }

  if (plan !== null) return <ImportPreview plan={plan} onSaved={openLocations} onDismiss={closePreview} />;
  return (
    <ScreenLayout header={<ScreenHeader overline="Your data" title="Backup and import" onBack={navigation.goBack} />}>
      <StorageNotice />
      {/* Without the stored locations, an import would duplicate them and an export would omit them. */}
      {!hasLoadFailed && (
        <>
          <ImportCard onPlanReady={setPlan} />
          <ExportCard />
        </>
      )}
    </ScreenLayout>
  );
}
