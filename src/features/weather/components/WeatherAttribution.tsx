import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { OPEN_METEO_URL } from "@/features/weather/openMeteoUrl";
import { useOpenUrl } from "@/hooks/useOpenUrl";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

/** The link that Open-Meteo's licence (CC BY 4.0) requires beside every display of its data. */
export function WeatherAttribution(): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(OPEN_METEO_URL)} style={styles.link}>
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        Weather data by Open-Meteo.com
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", flexShrink: 1 },
  text: { textDecorationLine: "underline" },
});
