import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import type { AutomaticTask } from "@/features/log/hooks/useAutomaticTask";
import { useTripStore } from "@/features/log/hooks/useTrips";
import { useStoreValue } from "@/hooks/useStoreValue";
import { formatCount } from "@/utils/formatCount";

import { TaskStatus } from "./TaskStatus";

/** Explains why stored trips are absent. It renders nothing once every trip has loaded. */
export function LogLoadStatus({ loadTask }: { loadTask: AutomaticTask<unknown> }): ReactElement {
  const { trips, invalidRecordCount, newerVersionRecordCount } = useStoreValue(useTripStore(), (state) => state);
  if (trips === null)
    return <TaskStatus task={loadTask} progressLabel="Opening your log" failureTitle="Couldn’t open your log" />;
  return (
    <>
      {newerVersionRecordCount > 0 && (
        <Notice
          icon="arrow-up-circle-outline"
          title={`${formatCount(newerVersionRecordCount, "trip")} saved by a newer Moonwake`}
          message="Nothing has been deleted. Update the app to see everything."
        />
      )}
      {invalidRecordCount > 0 && (
        <Notice
          isError
          icon="alert-circle-outline"
          title={`Couldn’t read ${formatCount(invalidRecordCount, "trip")}`}
          message="The damaged data stays on this phone. Add any missing trip again."
        />
      )}
    </>
  );
}
