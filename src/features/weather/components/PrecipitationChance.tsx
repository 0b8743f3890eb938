import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { formatPercent } from "@/utils/formatUnits";

type Props = { percent: number | null };

export function PrecipitationChance({ percent }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name="water-outline" size={12} color="textSecondary" />
      <AppText variant="footnote" color="textSecondary">
        {formatPercent(percent)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 2 },
});
