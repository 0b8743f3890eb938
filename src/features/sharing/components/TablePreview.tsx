import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { SharedContent } from "@/features/sharing/SharedContent";
import { formatZones, getShootingNote, getTideNote } from "@/features/sharing/sharedNotes";
import { getPaperName } from "@/features/sharing/table/paper";
import { splitIntoPages } from "@/features/sharing/table/splitIntoPages";
import { useServices } from "@/hooks/useServices";
import { formatCount } from "@/utils/formatCount";
import { formatDateRange } from "@/utils/formatDate";

type Props = { format: "pdf" | "csv"; content: SharedContent };

/** Describes the table in the theme's colours. A rendering of the white page would ignore the Red theme. */
export function TablePreview({ format, content }: Props): ReactElement {
  const { localization } = useServices();
  const { location, range, rows, isRanked } = content;
  const shootingNote = getShootingNote(location);
  const tideNote = getTideNote(location);
  const columnNames = [
    "Stars, moon, majors, minors, sunrise, sunset",
    shootingNote && "shooting hours",
    tideNote && "tides",
  ].filter((name) => name !== null);
  const notes = [`Times in ${formatZones(location, rows)}.`, shootingNote, tideNote].filter((note) => note !== null);
  const pagesText = formatCount(splitIntoPages(content).length, `${getPaperName(localization.getPreferences())} page`);
  const daysText = formatCount(rows.length, "day");
  return (
    <Card isHighlighted title={format === "pdf" ? "Table to print" : "Spreadsheet"}>
      <AppText variant="headline" color="textHighlight">
        {format === "pdf" ? `${daysText} on ${pagesText}` : `${daysText} in 24-hour time`}
      </AppText>
      {isRanked && <AppText>{`The best of ${formatDateRange(range)}, best first.`}</AppText>}
      <AppText>{`${columnNames.join(", ")}.`}</AppText>
      {notes.map((note) => (
        <AppText key={note} variant="caption" color="textSecondary">
          {note}
        </AppText>
      ))}
    </Card>
  );
}
