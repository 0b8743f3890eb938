import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { RANGE_BOUND_LABELS } from "@/features/planning/dateRanges";
import type { DateRange } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";

const BOUNDS = ["startDate", "endDate"] as const;

type Props = { range: DateRange; onPickBound(bound: keyof DateRange): void };

export function RangeBoundRows({ range, onPickBound }: Props): ReactElement[] {
  return BOUNDS.map((bound) => (
    <ListRow
      key={bound}
      label={RANGE_BOUND_LABELS[bound]}
      description={formatDate(range[bound], "full")}
      onPress={() => onPickBound(bound)}
    />
  ));
}
