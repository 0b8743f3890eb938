import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/theme/ThemeContext";

const BAR_HEIGHT = 5;

export type TemperatureScale = { minC: number; maxC: number };

type Props = { minC: number | null; maxC: number | null; scale: TemperatureScale };

/** Shows where the range from `minC` to `maxC` lies on `scale`. The track is empty if either bound is missing. */
export function TemperatureRangeBar({ minC, maxC, scale }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      {minC !== null && maxC !== null && (
        <>
          <View style={{ flexGrow: minC - scale.minC }} />
          <View style={[styles.range, { flexGrow: maxC - minC, backgroundColor: colors.accent }]} />
          <View style={{ flexGrow: scale.maxC - maxC }} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, flexDirection: "row", height: BAR_HEIGHT, borderRadius: BAR_HEIGHT },
  range: { minWidth: BAR_HEIGHT, borderRadius: BAR_HEIGHT },
});
