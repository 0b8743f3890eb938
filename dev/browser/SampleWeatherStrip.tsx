import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { PALETTES } from "@/theme/palettes";

type Props = { onPress(): void };

export function SampleWeatherStrip({ onPress }: Props): ReactElement {
  return (
    <Touchable aria-label="Open the scenario menu" onPress={onPress} style={styles.strip}>
      <AppText variant="footnote" color="textSecondary">
        Preview with sample weather · Scenarios
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { height: 24, alignItems: "center", justifyContent: "center", backgroundColor: PALETTES.dark.surface },
});
