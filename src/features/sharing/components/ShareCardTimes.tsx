import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { DaySummary } from "@/features/sharing/buildDaySummary";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import type { Period } from "@/features/solunar/SolunarDay";
import { NO_TIDE_EXTREMES_TEXT } from "@/features/tides/tideLabels";
import { RADIUS, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

import { UnscaledText } from "./UnscaledText";

type Props = { summary: DaySummary };

export function ShareCardTimes({ summary }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <PeriodTile kind="major" summary={summary} />
        <PeriodTile kind="minor" summary={summary} />
      </View>
      <View style={styles.row}>
        {summary.polarText !== null && <ValueTile label="Daylight" value={summary.polarText} />}
        {summary.sunRows.map(({ label, value }, index) => (
          <ValueTile key={index} label={label} value={value} />
        ))}
      </View>
      {summary.shootingText !== null && (
        <View style={styles.row}>
          <ValueTile label="Shooting hours" value={summary.shootingText} />
        </View>
      )}
      {summary.tideRows !== null && (
        <View style={styles.row}>
          <TideTile rows={summary.tideRows} />
        </View>
      )}
    </View>
  );
}

function PeriodTile({ kind, summary }: Props & { kind: Period["kind"] }): ReactElement {
  const { colors } = useTheme();
  const rows = summary.periodRows.filter((row) => row.kind === kind);
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.surface }]}>
      <UnscaledText variant="label" color={PERIOD_COLORS[kind]}>
        {PERIOD_KIND_LABELS[kind]}
      </UnscaledText>
      {rows.length === 0 && (
        <UnscaledText variant="caption" color="textSecondary">
          None on this date
        </UnscaledText>
      )}
      {rows.map(({ rangeText, triggerLabel }, index) => (
        <View key={index}>
          {/* No-break spaces make a long range wrap at its dash. */}
          <UnscaledText variant="captionStrong">{rangeText.replaceAll(" ", "\u00a0")}</UnscaledText>
          <UnscaledText variant="footnote" color="textSecondary">
            {triggerLabel}
          </UnscaledText>
        </View>
      ))}
    </View>
  );
}

function ValueTile({ label, value }: { label: string; value: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.surface }]}>
      <UnscaledText variant="label" color="textSecondary">
        {label}
      </UnscaledText>
      <UnscaledText variant="captionStrong">{value}</UnscaledText>
    </View>
  );
}

function TideTile({ rows }: { rows: NonNullable<DaySummary["tideRows"]> }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={[styles.tile, { backgroundColor: colors.surface }]}>
      <UnscaledText variant="label" color="tide">
        Tides
      </UnscaledText>
      {rows.length === 0 && (
        <UnscaledText variant="caption" color="textSecondary">
          {NO_TIDE_EXTREMES_TEXT}
        </UnscaledText>
      )}
      <View style={styles.extremes}>
        {rows.map(({ timeText, heightText }, index) => (
          <View key={index} style={styles.extreme}>
            <UnscaledText variant="captionStrong">{timeText}</UnscaledText>
            <UnscaledText variant="footnote" color="textSecondary">
              {heightText}
            </UnscaledText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  row: { flexDirection: "row", gap: SPACING.xs },
  tile: { flex: 1, borderRadius: RADIUS.control, paddingVertical: SPACING.sm, gap: SPACING.xs },
  extremes: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", rowGap: SPACING.sm },
  extreme: { width: "50%" },
});
