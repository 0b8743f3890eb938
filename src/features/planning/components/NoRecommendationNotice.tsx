import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import type { BestWindow } from "@/features/planning/windows/BestWindow";
import { formatConflicts } from "@/features/planning/windows/windowLabels";

type Props = {
  windows: BestWindow[];
  /** Completes the title, as "this week" does. */
  rangeText: string;
};

/** States why none of `windows` is recommended. */
export function NoRecommendationNotice({ windows, rangeText }: Props): ReactElement {
  if (windows.length === 0) {
    return (
      <Notice
        icon="moon-outline"
        title={`No window ${rangeText}`}
        message="These dates have no daylight or no shooting hours. Try another place."
      />
    );
  }
  return (
    <Notice
      icon="close-circle-outline"
      title={`Everything ${rangeText} is ruled out`}
      message={`${formatConflicts(windows)}. Try another place, or check again later.`}
    />
  );
}
