import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { formatZoneLabel } from "@/features/locations/formatZoneLabel";
import type { Location } from "@/features/locations/Location";
import type { ComparisonRow, DateSummary } from "@/features/planning/comparison";
import { formatPreferences, formatRelativePosition } from "@/features/planning/comparisonLabels";
import { HALF_DAYS, type HalfDay } from "@/features/planning/windows/BestWindow";
import { HALF_DAY_LABELS } from "@/features/planning/windows/windowLabels";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { formatDate } from "@/utils/formatDate";
import { getInstantAtLocalHour } from "@/utils/timeZone";

import { EmptyWindowCell, WindowCell } from "./WindowCell";

/** In a narrower window, or with larger text, a location's name is above its cells. */
const MIN_WINDOW_WIDTH_FOR_NAME_COLUMN = 375;
const CELL_GAP = 6;

type Props = { rows: ComparisonRow[]; summary: DateSummary; activeLocation: Location; hasZoneLabels: boolean };

/** Each location's morning and afternoon window on one date. */
export function ComparisonTable({ rows, summary, activeLocation, hasZoneLabels }: Props): ReactElement {
  const { date, best } = summary;
  const { colors } = useTheme();
  const lengthUnit = useSetting("lengthUnit");
  const { width, fontScale } = useWindowDimensions();
  const hasNameColumn = width / fontScale >= MIN_WINDOW_WIDTH_FOR_NAME_COLUMN;
  const rowStyle = [styles.row, hasNameColumn && styles.horizontalRow];
  const cellsStyle = [styles.cells, hasNameColumn && styles.cellsBesideName];

  function renderCell({ location, windows }: ComparisonRow, halfDay: HalfDay): ReactElement {
    const window = windows.find((other) => other.date === date && other.halfDay === halfDay);
    if (window === undefined) return <EmptyWindowCell location={location} date={date} halfDay={halfDay} />;
    return <WindowCell location={location} window={window} isBestOfDate={window === best?.window} />;
  }

  function renderName(location: Location): ReactElement {
    return (
      <View accessible style={hasNameColumn && styles.column}>
        <AppText variant="captionStrong">{location.name}</AppText>
        <AppText variant="footnote" color="textSecondary">
          {formatPreferences(location) ?? formatRelativePosition(location, activeLocation, lengthUnit)}
        </AppText>
        {hasZoneLabels && (
          <AppText variant="footnote" color="textSecondary">
            {formatZoneLabel(location, getInstantAtLocalHour(date, 12, location.timeZone))}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View aria-hidden style={rowStyle}>
        {hasNameColumn && (
          <AppText variant="label" color="textSecondary" style={styles.column}>
            {formatDate(date, "weekdayDay")}
          </AppText>
        )}
        <View style={cellsStyle}>
          {HALF_DAYS.map((halfDay) => (
            <AppText
              key={halfDay}
              variant="label"
              color="accent"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.column}
            >
              {HALF_DAY_LABELS[halfDay]}
            </AppText>
          ))}
        </View>
      </View>
      {rows.map((row) => (
        <View key={row.location.id} style={[rowStyle, styles.divider, { borderColor: colors.border }]}>
          {renderName(row.location)}
          <View style={cellsStyle}>
            {HALF_DAYS.map((halfDay) => (
              <View key={halfDay} style={styles.column}>
                {renderCell(row, halfDay)}
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 12, paddingVertical: SPACING.xs },
  row: { gap: CELL_GAP, paddingVertical: 7 },
  horizontalRow: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
  divider: { borderTopWidth: StyleSheet.hairlineWidth },
  cells: { flexDirection: "row", gap: CELL_GAP },
  cellsBesideName: { width: "71%" },
  column: { flex: 1 },
});
