import { MAX_ACTIVITY_INDEX, PERIOD_KIND_LABELS } from "@/features/solunar/labels";

import { buildDaySummary } from "./buildDaySummary";
import type { SharedDay } from "./SharedDay";

export function buildShareText(sharedDay: SharedDay): string {
  const summary = buildDaySummary(sharedDay);
  const stars = "★".repeat(sharedDay.day.index).padEnd(MAX_ACTIVITY_INDEX, "☆");
  const paragraphs = [
    [summary.locationName, summary.coordinatesText, summary.dateText, `${stars} ${summary.indexLabel}`],
    summary.periodRows.map((row) => `${PERIOD_KIND_LABELS[row.kind]} ${row.rangeText} (${row.triggerLabel})`),
    [summary.polarText, ...summary.sunRows.map(({ label, value }) => `${label}: ${value}`), summary.phaseText],
    [`${summary.zoneText} · Moonwake`],
  ];
  return paragraphs.map((lines) => lines.filter((line) => line !== null).join("\n")).join("\n\n");
}
