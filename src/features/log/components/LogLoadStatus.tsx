import type { ReactElement } from "react";

import { UnreadableRecordNotices } from "@/components/UnreadableRecordNotices";
import type { AutomaticTask } from "@/features/log/hooks/useAutomaticTask";
import { useTripStore } from "@/features/log/hooks/useTrips";
import { useStoreValue } from "@/hooks/useStoreValue";

import { TaskStatus } from "./TaskStatus";

/** Explains why stored trips are absent. It renders nothing once every trip has loaded. */
export function LogLoadStatus({ loadTask }: { loadTask: AutomaticTask<unknown> }): ReactElement {
  const { trips, ...counts } = useStoreValue(useTripStore(), (state) => state);
  if (trips === null)
    return <TaskStatus task={loadTask} progressLabel="Opening your log" failureTitle="Couldn’t open your log" />;
  return <UnreadableRecordNotices counts={counts} noun="trip" />;
}
