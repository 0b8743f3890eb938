import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { BackupCard } from "@/features/backup/components/BackupCard";
import { RestorePreview } from "@/features/backup/components/RestorePreview";
import type { RestoreResult } from "@/features/backup/hooks/useRestore";
import type { RestorePlan } from "@/features/backup/planRestore";
import { StorageNotice } from "@/features/locations/components/StorageNotice";
import { useHasLoadFailed } from "@/features/locations/hooks/useHasLoadFailed";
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
  const hasLoadFailed = useHasLoadFailed();
  const haveLocationsFailed = useStoreValue(useLocationStore(), (state) => state.hasLoadFailed);
  const [importPlan, setImportPlan] = useState<ImportPlan | null>(null);
  const [restorePlan, setRestorePlan] = useState<RestorePlan | null>(null);

  function closePreview(): void {
    setImportPlan(null);
    setRestorePlan(null);
  }

  usePreventRemove(importPlan !== null || restorePlan !== null, ({ data }) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) closePreview();
    else navigation.dispatch(data.action);
  });

  function openLocations(): void {
    closePreview();
    navigation.navigate("Tabs", { screen: "Locations" }, { pop: true });
  }

  function openRestoredData({ isNotificationPermissionMissing }: RestoreResult): void {
    closePreview();
    navigation.navigate("Tabs", { screen: "Day" }, { pop: true });
    if (isNotificationPermissionMissing) navigation.navigate("Reminders");
  }

  if (importPlan !== null) return <ImportPreview plan={importPlan} onSaved={openLocations} onDismiss={closePreview} />;
  if (restorePlan !== null) {
    return <RestorePreview plan={restorePlan} onRestored={openRestoredData} onDismiss={closePreview} />;
  }
  return (
    <ScreenLayout header={<ScreenHeader overline="Your data" title="Backup and import" onBack={navigation.goBack} />}>
      <StorageNotice />
      {!hasLoadFailed && <BackupCard onPlanReady={setRestorePlan} />}
      {/* Without the stored locations, an import would duplicate them and an export would omit them. */}
      {!haveLocationsFailed && (
        <>
          <ImportCard onPlanReady={setImportPlan} />
          <ExportCard />
        </>
      )}
    </ScreenLayout>
  );
}
