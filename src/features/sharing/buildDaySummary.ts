import { buildEventRows } from "@/features/solunar/buildEventRows";
import { formatIllumination, getActivityIndexLabel, getPolarText, getTriggerLabel } from "@/features/solunar/labels";
import { listClippedPeriods } from "@/features/solunar/periods";
import type { Period } from "@/features/solunar/SolunarDay";
import { formatDate } from "@/utils/formatDate";
import { formatTimeRange } from "@/utils/formatTime";
import type { TimeInterval } from "@/utils/timeInterval";
import { getDateInterval, getZoneAbbreviation } from "@/utils/timeZone";

import { describeSharedLocation, type SharedLocationTexts } from "./describeSharedLocation";
import type { SharedDay } from "./SharedDay";

/** The content that the text and the image have in common. */
export type DaySummary = SharedLocationTexts & {
  dateText: string;
  zoneText: string;
  indexLabel: string;
  phaseText: string;
  periodRows: { kind: Period["kind"]; rangeText: string; triggerLabel: string }[];
  polarText: string | null;
  sunRows: { label: string; value: string }[];
};

/** Returns "Times in PDT", or "Times in PDT, then PST" if the UTC offset changes within the interval. */
function describeZone({ startMs, endMs }: TimeInterval, timeZone: string): string {
  const initialZone = getZoneAbbreviation(startMs, timeZone);
  const finalZone = getZoneAbbreviation(endMs - 1, timeZone);
  return initialZone === finalZone ? `Times in ${initialZone}` : `Times in ${initialZone}, then ${finalZone}`;
}

/** Periods are clipped to the date, as on the Day view. */
export function buildDaySummary(sharedDay: SharedDay): DaySummary {
  const { location, day, clockFormat } = sharedDay;
  const timeFormat = { timeZone: location.timeZone, clockFormat };
  const dateInterval = getDateInterval(day.date, location.timeZone);
  const riseAndSetEvents = day.events.filter(({ kind }) => kind === "sunrise" || kind === "sunset");
  return {
    ...describeSharedLocation(sharedDay),
    dateText: formatDate(day.date, "full"),
    zoneText: describeZone(dateInterval, location.timeZone),
    indexLabel: getActivityIndexLabel(day.index),
    phaseText: `${day.phaseName} · ${formatIllumination(day)}`,
    periodRows: listClippedPeriods(day, location.timeZone).map((period) => ({
      kind: period.kind,
      rangeText: formatTimeRange(period, timeFormat),
      triggerLabel: getTriggerLabel(period, location),
    })),
    polarText: getPolarText(day),
    sunRows: buildEventRows("sun", location, { ...day, events: riseAndSetEvents }, timeFormat),
  };
}
