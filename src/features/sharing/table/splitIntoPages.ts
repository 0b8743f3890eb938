import type { SeasonRow } from "@/features/sharing/buildSeasonRows";
import type { SharedContent } from "@/features/sharing/SharedContent";
import { formatDate, formatDateRange } from "@/utils/formatDate";

const MAX_ROW_COUNT = 31;

export type TablePage = { title: string; rows: SeasonRow[] };

/** Returns a page for each month. Ranked rows form one list, which continues on a new page after `MAX_ROW_COUNT`. */
export function splitIntoPages({ rows, range, isRanked }: SharedContent): TablePage[] {
  const pages: TablePage[] = [];
  for (const row of rows) {
    const title = isRanked ? `Best of ${formatDateRange(range)}` : formatDate(row.date, "monthYear");
    const lastPage = pages[pages.length - 1];
    if (lastPage?.title === title && lastPage.rows.length < MAX_ROW_COUNT) lastPage.rows.push(row);
    else pages.push({ title, rows: [row] });
  }
  return pages;
}
