import { type ReactElement, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { describeImportError } from "@/features/waypoints/importMessages";
import { type ImportError, type ImportPlan, type ImportResult, planImport } from "@/features/waypoints/planImport";
import { MAX_FILE_BYTE_COUNT } from "@/features/waypoints/readWaypointElements";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import type { PickedFile } from "@/services/Files";
import { decodeText } from "@/utils/decodeText";

type Props = { onPlanReady(plan: ImportPlan): void };

export function ImportCard({ onPlanReady }: Props): ReactElement {
  const { files, reportError } = useServices();
  const store = useLocationStore();
  const [importError, setImportError] = useState<ImportError | null>(null);

  async function planFileImport(file: PickedFile): Promise<ImportResult> {
    if ((file.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) return { ok: false, errorCode: "fileTooLarge" };
    return planImport(decodeText(await file.readBytes()), store.getState().savedLocations, reportError);
  }

  const { isRunning, runAction: chooseFile } = useExclusiveAction(async () => {
    setImportError(null);
    try {
      const file = await files.pickFile();
      if (file === null) return;
      const result = await planFileImport(file);
      if (result.ok) onPlanReady(result);
      else setImportError(result);
    } catch (error) {
      reportError(error);
      setImportError({ errorCode: "readFailed" });
    }
  });

  return (
    <>
      {importError !== null && <Notice isError icon="alert-circle-outline" {...describeImportError(importError)} />}
      <Card title="Import" isHighlighted>
        <AppText variant="headline" color="textHighlight">
          Bring your spots with you
        </AppText>
        <AppText color="textSecondary">
          Add waypoints from a GPS unit, another app or a Moonwake backup. You’ll see what’s new before anything is
          saved.
        </AppText>
        <Button label="Choose GPX file" icon="folder-open-outline" disabled={isRunning} onPress={chooseFile} />
      </Card>
    </>
  );
}
