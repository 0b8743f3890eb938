import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { ProgressCard } from "@/components/ProgressCard";
import { FILE_ERROR_DESCRIPTIONS } from "@/features/backup/backupMessages";
import { useBackupExport } from "@/features/backup/hooks/useBackupExport";
import { useBackupFile } from "@/features/backup/hooks/useBackupFile";
import { useLastBackupText } from "@/features/backup/hooks/useLastBackupText";
import type { RestorePlan } from "@/features/backup/planRestore";
import { useActiveLocation } from "@/features/locations/hooks/useLocations";

import { OmittedRecordsNotice } from "./OmittedRecordsNotice";

const BACKUP_MESSAGE =
  "One file holds your places, settings and log. Moonwake isn’t in your phone’s cloud backup, so keep the file somewhere else.";
const RESTORE_MESSAGE =
  "On the old phone, open Backup and import in Settings and tap Back up now. Send the file to this phone, then restore it here.";

type Props = { onPlanReady(plan: RestorePlan): void };

export function BackupCard({ onPlanReady }: Props): ReactElement {
  const { progress: exportProgress, isRunning, shareBackup, cancelExport } = useBackupExport();
  const { progress: readProgress, failure, chooseFile, cancelRead } = useBackupFile(onPlanReady);
  const lastBackupText = useLastBackupText();
  const hasLocation = useActiveLocation() !== null;

  if (exportProgress !== null) {
    return <ProgressCard label="Making your backup…" fraction={exportProgress} onCancel={cancelExport} />;
  }
  if (readProgress !== null) {
    return <ProgressCard label="Reading the backup…" fraction={readProgress} onCancel={cancelRead} />;
  }

  const backUpAction = { label: "Back up now", icon: "share-outline", onPress: shareBackup } as const;
  const restoreAction = { label: "Restore a backup", icon: "download-outline", onPress: chooseFile } as const;
  return (
    <>
      {failure !== null && (
        <Notice isError icon="alert-circle-outline" {...FILE_ERROR_DESCRIPTIONS[failure.errorCode]} />
      )}
      <OmittedRecordsNotice />
      <Card title="Backup" isHighlighted>
        <AppText variant="headline" color="textHighlight">
          {hasLocation ? lastBackupText : "Moving from another phone?"}
        </AppText>
        <AppText color="textSecondary">{hasLocation ? BACKUP_MESSAGE : RESTORE_MESSAGE}</AppText>
        {(hasLocation ? [backUpAction, restoreAction] : [restoreAction, backUpAction]).map((action, index) => (
          <Button key={action.label} variant={index === 0 ? "primary" : "secondary"} disabled={isRunning} {...action} />
        ))}
        <AppText variant="caption" color="textSecondary">
          Anyone who gets the file can see your exact spots, your last GPS position and your log.
        </AppText>
      </Card>
    </>
  );
}
