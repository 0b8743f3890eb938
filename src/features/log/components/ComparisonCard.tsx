import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SectionLabel } from "@/components/SectionLabel";
import { getDisplayedRate, type RateComparison, type Tally } from "@/features/log/analysis/compareRates";
import {
  COMPARISON_TEXTS,
  type ComparisonName,
  describeVerdict,
  formatRate,
  formatTally,
} from "@/features/log/analysis/comparisonTexts";
import { SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";

import { SplitRow } from "./SplitRow";

const BAR_HEIGHT = 10;

type Props = { name: ComparisonName; comparison: RateComparison };

export function ComparisonCard({ name, comparison }: Props): ReactElement {
  const { colors } = useTheme();
  const { verdict, inside, outside } = comparison;
  const { title, insideLabel, outsideLabel } = COMPARISON_TEXTS[name];
  const { headline, explanation } = describeVerdict(name, comparison);
  const color = name === "tide" ? "tide" : "accent";
  const maxRate = Math.max(getDisplayedRate(inside) ?? 0, getDisplayedRate(outside) ?? 0);

  function renderRate(label: string, tally: Tally, barColor: ColorName): ReactElement {
    const percent = (100 * (getDisplayedRate(tally) ?? 0)) / maxRate;
    return (
      <View accessible aria-label={`${label}: ${formatRate(tally)}, from ${formatTally(tally)}`} style={styles.rate}>
        <SplitRow trailing={<AppText variant="bodyStrong">{formatRate(tally)}</AppText>}>
          <AppText>
            {label}
            <AppText variant="caption" color="textSecondary">{` · ${formatTally(tally)}`}</AppText>
          </AppText>
        </SplitRow>
        {/* With too few trips, bars of different lengths would suggest a result. */}
        {verdict !== "tooFewTrips" && (
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[barColor] }]} />
        )}
      </View>
    );
  }

  return (
    <Card isHighlighted={verdict === "higher" || verdict === "lower"}>
      <View>
        <SectionLabel color={color}>{title}</SectionLabel>
        <AppText variant="headline" color="textHighlight">
          {headline}
        </AppText>
      </View>
      {renderRate(insideLabel, inside, color)}
      {renderRate(outsideLabel, outside, "inputBorder")}
      <AppText variant="caption" color="textSecondary">
        {explanation}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  rate: { gap: SPACING.xs },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
});
