import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { describeMonthPhases } from "@/features/planning/describeMonthPhases";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import type { CalendarDate } from "@/utils/calendarDate";

type Props = { date: CalendarDate; timeZone: string };

export function MonthPhasesCard({ date, timeZone }: Props): ReactElement {
  const phases = describeMonthPhases(date, useTimeFormat(timeZone));
  return (
    <Card title="Moon phases">
      {phases.map(({ phaseName, dateTimeText }, rowIndex) => (
        <DetailRow key={rowIndex} label={phaseName} value={dateTimeText} />
      ))}
    </Card>
  );
}
