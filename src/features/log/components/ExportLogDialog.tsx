import { type ReactElement, useState } from "react";

import { AppDialog } from "@/components/AppDialog";
import { Button } from "@/components/Button";
import { ProgressCard } from "@/components/ProgressCard";
import { SwitchRow } from "@/components/SwitchRow";
import { buildLogCsv } from "@/features/log/buildLogCsv";
import { useSlowProgress } from "@/features/log/hooks/useSlowProgress";
import type { Trip } from "@/features/log/Trip";
import { useUnits } from "@/features/settings/hooks/useUnits";
import { useCancellableTask } from "@/hooks/useCancellableTask";
import { useDeviceTimeZone, useToday } from "@/hooks/useClock";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";
import { formatCount } from "@/utils/formatCount";

type Props = { trips: readonly Trip[]; onClose(): void };

export function ExportLogDialog({ trips, onClose }: Props): ReactElement {
  const { files } = useServices();
  const { showFailure } = useSnackbar();
  const units = useUnits();
  const today = useToday(useDeviceTimeZone());
  const { progress, runTask } = useCancellableTask();
  const slowProgress = useSlowProgress(progress);
  const [includesCoordinates, setIncludesCoordinates] = useState(false);

  const { isRunning, runAction: exportLog } = useExclusiveAction(async () => {
    try {
      const text = await runTask((options) => buildLogCsv(trips, { units, includesCoordinates }, options));
      if (text === null) return;
      await files.shareTextFile({ fileName: `moonwake-log-${today}.csv`, mimeType: "text/csv", text });
    } catch (error) {
      showFailure("Couldn’t export your log. Try again.", error);
    }
    onClose();
  });

  const showsProgress = slowProgress !== null;
  const actions = (
    <>
      <Button variant="text" label="Cancel" onPress={onClose} />
      <Button variant="text" label="Export CSV" disabled={isRunning} onPress={exportLog} />
    </>
  );
  return (
    <AppDialog
      title={`Export ${formatCount(trips.length, "trip")}`}
      onDismiss={onClose}
      actions={showsProgress ? null : actions}
    >
      {showsProgress ? (
        <ProgressCard label="Making the spreadsheet" fraction={slowProgress} onCancel={onClose} />
      ) : (
        <SwitchRow
          label="Include coordinates"
          description="Shows your exact spots to anyone who gets the file."
          value={includesCoordinates}
          onChange={setIncludesCoordinates}
        />
      )}
    </AppDialog>
  );
}
