import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { ProgressCard } from "@/components/ProgressCard";
import type { AutomaticTask } from "@/features/log/hooks/useAutomaticTask";
import { useSlowProgress } from "@/features/log/hooks/useSlowProgress";

type Props = {
  task: AutomaticTask<unknown>;
  progressLabel: string;
  failureTitle: string;
  /** Rendered unless the task has stopped or is slow. */
  children?: ReactElement | null;
};

export function TaskStatus({ task, progressLabel, failureTitle, children = null }: Props): ReactElement | null {
  const { stopReason, cancelTask, restartTask } = task;
  const progress = useSlowProgress(task.progress);
  if (progress !== null) return <ProgressCard label={progressLabel} fraction={progress} onCancel={cancelTask} />;
  if (stopReason === null) return children;
  const hasFailed = stopReason === "failed";
  return (
    <Notice
      isError={hasFailed}
      icon={hasFailed ? "alert-circle-outline" : "pause-circle-outline"}
      title={hasFailed ? failureTitle : "Cancelled"}
      message="Nothing has been deleted."
    >
      <Button variant="secondary" label="Try again" onPress={restartTask} />
    </Notice>
  );
}
