import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ErrorText } from "@/components/ErrorText";
import { Notice } from "@/components/Notice";
import { ProgressCard } from "@/components/ProgressCard";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScreenLayout } from "@/components/ScreenLayout";
import { describeBlocker, describeEndedTrip } from "@/features/backup/backupMessages";
import { type RestoreResult, useRestore } from "@/features/backup/hooks/useRestore";
import { hasChanges, type RestorePlan } from "@/features/backup/planRestore";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { useDeviceTimeZone } from "@/hooks/useClock";
import { formatDate } from "@/utils/formatDate";
import { formatTime } from "@/utils/formatTime";
import { getLocalDate } from "@/utils/timeZone";

import { RestoreSummaryCard } from "./RestoreSummaryCard";

type Props = { plan: RestorePlan; onRestored(result: RestoreResult): void; onDismiss(): void };

function RestoreFooter({ plan, onRestored, onDismiss }: Props): ReactElement {
  const { progress, isRunning, hasFailed, startRestore, cancelRestore } = useRestore(plan.backup, onRestored);

  if (plan.blockers.length > 0 || !hasChanges(plan))
    return <Button variant="secondary" label="Close" onPress={onDismiss} />;
  if (progress !== null) return <ProgressCard label="Restoring…" fraction={progress} onCancel={cancelRestore} />;
  return (
    <>
      {hasFailed && (
        <ErrorText>
          Couldn’t finish. Nothing was deleted. Free up some space, then restore again to add what’s missing.
        </ErrorText>
      )}
      <Button label="Restore" disabled={isRunning} onPress={startRestore} />
    </>
  );
}

/** Fills the screen. */
export function RestorePreview(props: Props): ReactElement {
  const { plan, onDismiss } = props;
  const { createdAtMs } = plan.backup;
  const timeFormat = useTimeFormat(useDeviceTimeZone());
  const dateText = formatDate(getLocalDate(createdAtMs, timeFormat.timeZone), "monthDayYear");
  return (
    <ScreenLayout
      header={<ScreenHeader overline="Your data" title="Review backup" onBack={onDismiss} />}
      footer={<RestoreFooter {...props} />}
    >
      {plan.blockers.map((blocker) => (
        <Notice key={blocker.errorCode} isError icon="alert-circle-outline" {...describeBlocker(blocker)} />
      ))}
      <Card title="Made on" isHighlighted>
        <AppText variant="headline" color="textHighlight">
          {`${dateText}, ${formatTime(createdAtMs, timeFormat)}`}
        </AppText>
        <AppText color="textSecondary">
          {hasChanges(plan)
            ? "Restoring deletes nothing. Where this phone and the backup differ, the newer edit is kept."
            : "There’s nothing to restore. Everything in this backup is already here, or has been edited on this phone."}
        </AppText>
      </Card>
      {plan.log.endedTrips.map((trip) => (
        <Notice key={trip.id} icon="time-outline" {...describeEndedTrip(trip)} />
      ))}
      <RestoreSummaryCard plan={plan} />
    </ScreenLayout>
  );
}
