import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { COMPACT_MAX_FONT_SCALE } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";
import type { ClockFormat } from "@/utils/formatTime";
import { getIntervalFraction } from "@/utils/timeInterval";
import { getDateInterval, getInstantAtLocalHour } from "@/utils/timeZone";

const LABEL_STEP_HOURS = 6;
const LABEL_WIDTH = 60;
const LABELS: Record<ClockFormat, { start: string; inner: string[]; end: string }> = {
  "12": { start: "12 AM", inner: ["6 AM", "Noon", "6 PM"], end: "12 AM" },
  "24": { start: "00", inner: ["06", "12", "18"], end: "24" },
};
const TEXT_PROPS = {
  variant: "footnote",
  color: "textSecondary",
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
} as const;

type Props = { date: CalendarDate; timeZone: string };

/** The hour labels of the timeline. Their spacing is uneven on a date with a UTC offset transition. */
export const TimelineAxis = memo(function TimelineAxis({ date, timeZone }: Props): ReactElement {
  const { start, inner, end } = LABELS[useSetting("clock")];
  const dateInterval = getDateInterval(date, timeZone);
  return (
    <View aria-hidden style={styles.axis}>
      <AppText {...TEXT_PROPS}>{start}</AppText>
      {inner.map((label, index) => {
        const timestampMs = getInstantAtLocalHour(date, (index + 1) * LABEL_STEP_HOURS, timeZone);
        const left = `${100 * getIntervalFraction(dateInterval, timestampMs)}%` as const;
        return (
          <AppText key={label} {...TEXT_PROPS} style={[styles.innerLabel, { left }]}>
            {label}
          </AppText>
        );
      })}
      <AppText {...TEXT_PROPS}>{end}</AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  axis: { flexDirection: "row", justifyContent: "space-between" },
  innerLabel: { position: "absolute", width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: "center" },
});
