import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import type { GroupTally } from "@/features/log/analysis/analyzeTrips";
import { formatRate, formatTally } from "@/features/log/analysis/comparisonTexts";
import { formatCount } from "@/utils/formatCount";

import { SplitRow } from "./SplitRow";

type Props<Group> = { title: string; tallies: readonly GroupTally<Group>[]; formatGroup(group: Group): string };

/** Rates that compare whole dates with each other, so they have no verdict. */
export function GroupRatesCard<Group>({ title, tallies, formatGroup }: Props<Group>): ReactElement {
  return (
    <Card title={title}>
      {tallies.map((tally) => {
        const label = formatGroup(tally.group);
        const sourceText = `${formatCount(tally.tripCount, "trip")} · ${formatTally(tally)}`;
        return (
          <View key={label} accessible aria-label={`${label}: ${formatRate(tally)}, from ${sourceText}`}>
            <SplitRow trailing={<AppText variant="bodyStrong">{formatRate(tally)}</AppText>}>
              <AppText>{label}</AppText>
              <AppText variant="caption" color="textSecondary">
                {sourceText}
              </AppText>
            </SplitRow>
          </View>
        );
      })}
      <AppText variant="caption" color="textSecondary">
        Just the figures. Season and weather differ between these days too.
      </AppText>
    </Card>
  );
}
