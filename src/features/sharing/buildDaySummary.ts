import { formatShootingWindow } from "@/features/hunting/formatShootingWindow";
import { buildEventRows } from "@/features/solunar/buildEventRows";
import { formatIllumination, getActivityIndexLabel, getPolarText, getTriggerLabel } from "@/features/solunar/labels";
import type { Period } from "@/features/solunar/SolunarDay";
import { describeTideExtreme, formatExtremeHeight } from "@/features/tides/tideLabels";
import { formatDate } from "@/utils/formatDate";
import { formatTime, formatTimeRange } from "@/utils/formatTime";

import type { SeasonRow } from "./buildSeasonRows";
import type { SharedContent } from "./SharedContent";

/** The texts of one date that the message and the image have in common. */
export type DaySummary = {
  dateText: string;
  indexLabel: string;
  phaseText: string;
  periodRows: { kind: Period["kind"]; rangeText: string; triggerLabel: string }[];
  polarText: string | null;
  sunRows: { label: string; value: string }[];
  shootingText: string | null;
  tideRows: { timeText: string; heightText: string; fullText: string }[] | null;
};

export function buildDaySummary(row: SeasonRow, { location, timeFormat, lengthUnit }: SharedContent): DaySummary {
  const { date, day, periods, shootingWindow, tideExtremes } = row;
  const riseAndSetEvents = day.events.filter(({ kind }) => kind === "sunrise" || kind === "sunset");
  const tideRows = tideExtremes?.map((extreme) => ({
    timeText: formatTime(extreme.timeMs, timeFormat),
    heightText: formatExtremeHeight(extreme, lengthUnit),
    fullText: describeTideExtreme(extreme, timeFormat, lengthUnit),
  }));
  return {
    dateText: formatDate(date, "full"),
    indexLabel: getActivityIndexLabel(day.index),
    phaseText: `${day.phaseName} · ${formatIllumination(day)}`,
    periodRows: periods.map((period) => ({
      kind: period.kind,
      rangeText: formatTimeRange(period, timeFormat),
      triggerLabel: getTriggerLabel(period, location),
    })),
    polarText: getPolarText(day),
    sunRows: buildEventRows("sun", location, { ...day, events: riseAndSetEvents }, timeFormat),
    shootingText: shootingWindow && formatShootingWindow(shootingWindow, date, timeFormat),
    tideRows: tideRows ?? null,
  };
}
