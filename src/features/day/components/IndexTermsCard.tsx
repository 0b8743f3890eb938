import type { ReactElement } from "react";

import { Card } from "@/components/Card";
import { DetailRow } from "@/components/DetailRow";
import type { IndexTerm, SolunarDay } from "@/features/solunar/SolunarDay";
import { formatCount } from "@/utils/formatCount";

function describeIndexTerm({ reason, points }: IndexTerm): string {
  switch (reason) {
    case "base":
      return "Every day starts with";
    case "newMoon":
    case "fullMoon":
      return `Within ${points === 2 ? "1 day" : "3 days"} of ${reason === "newMoon" ? "new" : "full"} moon`;
    case "sunrise":
    case "sunset":
      return `A period falls near ${reason}`;
    case "majorNearMinor":
      return "A major falls near a minor";
  }
}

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
