import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import { describeIndexTerm } from "@/features/solunar/labels";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { formatCount } from "@/utils/formatCount";

export function IndexTermsCard({ day }: { day: SolunarDay }): ReactElement {
  return (
    <Card title={`Why ${formatCount(day.index, "star")}`}>
      {day.indexTerms.map((term) => (
        <DetailRow
          key={term.reason}
          label={describeIndexTerm(term)}
          value={`${term.reason === "base" ? "" : "+"}${term.points}`}
        />
      ))}
    </Card>
  );
}
