import { WEEK_DAY_COUNT } from "@/features/planning/dateRanges";
import type { SeasonRow } from "@/features/sharing/buildSeasonRows";
import type { SharedContent } from "@/features/sharing/SharedContent";
import { formatDate, formatDateRange } from "@/utils/formatDate";

const MAX_ROW_COUNT = 31;

export type TablePage = { title: string; rows: SeasonRow[] };

function formatPageTitle({ date }: SeasonRow, { rows, range, isRanked }: SharedContent): string {
  if (isRanked) return `Best of ${formatDateRange(range)}`;
  return rows.length <= WEEK_DAY_COUNT ? formatDateRange(range) : formatDate(date, "monthYear");
}

/**
 * Returns a page for each month, or one page for up to a week. Ranked rows form one list, which continues on a new page
 * after `MAX_ROW_COUNT`.
 */
export function splitIntoPages(content: SharedContent): TablePage[] {
  const pages: TablePage[] = [];
  for (const row of content.rows) {
    const title = formatPageTitle(row, content);
    const lastPage = pages[pages.length - 1];
    if (lastPage?.title === title && lastPage.rows.length < MAX_ROW_COUNT) lastPage.rows.push(row);
    else pages.push({ title, rows: [row] });
  }
  return pages;
}
