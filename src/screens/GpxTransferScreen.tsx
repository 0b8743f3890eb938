import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { ExportCard } from "@/features/gpx/components/ExportCard";
import { ImportCard } from "@/features/gpx/components/ImportCard";
import { ImportFooter } from "@/features/gpx/components/ImportFooter";
import { ImportPreviewList } from "@/features/gpx/components/ImportPreviewList";
import type { ImportPlan } from "@/features/gpx/planImport";
import { StorageNotice } from "@/features/locations/components/StorageNotice";
import type { StackScreenProps } from "@/navigation/routes";
import { useLocationStore } from "@/state/LocationsProvider";
import { useStoreValue } from "@/state/useStoreValue";

/** The actions that Android Back and the iOS swipe dispatch. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

export function GpxTransferScreen({ navigation }: StackScreenProps<"GpxTransfer">): ReactElement {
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

  if (plan === null) {
    return (
      <ScreenLayout header={<ScreenHeader overline="Places" title="Import & export" onBack={navigation.goBack} />}>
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
  return (
    <ScreenLayout
      header={<ScreenHeader overline="Places" title="Review import" onBack={closePreview} />}
      footer={<ImportFooter newLocations={plan.newLocations} onSaved={openLocations} onDismiss={closePreview} />}
      isScrollable={false}
    >
      <ImportPreviewList plan={plan} />
    </ScreenLayout>
  );
}
