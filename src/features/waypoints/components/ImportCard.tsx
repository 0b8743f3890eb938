import { type ReactElement, useState } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { ProgressCard } from "@/components/ProgressCard";
import { HemisphereDialog } from "@/features/locations/components/HemisphereDialog";
import { useHemisphereEvidence } from "@/features/locations/hooks/useHemisphereEvidence";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import {
  applyHemisphereAnswer,
  findHemisphereQuestion,
  type HemisphereQuestion,
} from "@/features/waypoints/hemisphereQuestion";
import { MAX_FILE_BYTE_COUNT } from "@/features/waypoints/importLimits";
import { describeImportError } from "@/features/waypoints/importMessages";
import {
  type ParsedWaypointFile,
  parseWaypointFile,
  type WaypointFileFailure,
} from "@/features/waypoints/parseWaypointFile";
import { type ImportPlan, planImport } from "@/features/waypoints/planImport";
import type { WaypointFileContent } from "@/features/waypoints/Waypoint";
import { useFileReader } from "@/hooks/useFileReader";

type Props = { onPlanReady(plan: ImportPlan): void };

export function ImportCard({ onPlanReady }: Props): ReactElement {
  const store = useLocationStore();
  const evidence = useHemisphereEvidence();
  const [pendingFile, setPendingFile] = useState<{ content: WaypointFileContent; question: HemisphereQuestion } | null>(
    null,
  );

  function openPreview(content: WaypointFileContent): void {
    setPendingFile(null);
    onPlanReady(planImport(content, store.getState().savedLocations));
  }

  const { progress, failure, chooseFile, cancelRead } = useFileReader<ParsedWaypointFile, WaypointFileFailure>({
    maxByteCount: MAX_FILE_BYTE_COUNT,
    parseFile: parseWaypointFile,
    onRead(content) {
      const question = findHemisphereQuestion(content, evidence);
      if (question === null) openPreview(content);
      else setPendingFile({ content, question });
    },
  });

  if (progress !== null) return <ProgressCard label="Reading waypoints…" fraction={progress} onCancel={cancelRead} />;
  return (
    <>
      {failure !== null && <Notice isError icon="alert-circle-outline" {...describeImportError(failure)} />}
      <Card title="Import">
        <AppText variant="headline" color="textHighlight">
          Bring your spots with you
        </AppText>
        <AppText color="textSecondary">
          Add waypoints from a GPS unit, a map app or a spreadsheet, as GPX, KML, KMZ or CSV. You choose which to keep
          before anything is saved.
        </AppText>
        <Button variant="secondary" label="Choose file" icon="folder-open-outline" onPress={chooseFile} />
      </Card>
      {pendingFile !== null && (
        <HemisphereDialog
          {...pendingFile.question}
          message="Your answer applies to every spot without a sign or letter."
          onChoose={(answer) => openPreview(applyHemisphereAnswer(pendingFile.content, pendingFile.question, answer))}
          onCancel={() => setPendingFile(null)}
        />
      )}
    </>
  );
}
