import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { BrandMark } from "@/components/BrandMark";
import { IconButton } from "@/components/IconButton";
import { ScreenLayout } from "@/components/ScreenLayout";
import { FirstLocationActions } from "@/features/locations/components/FirstLocationActions";
import { StorageNotice } from "@/features/locations/components/StorageNotice";
import { CONTROL_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";

const MARK_HEIGHT_FRACTION = 0.14;

export function WelcomeScreen(): ReactElement {
  const { height } = useWindowDimensions();
  const navigation = useNavigation();
  const header = (
    <View style={styles.header}>
      <IconButton
        icon="information-circle-outline"
        label="About"
        color="textSecondary"
        onPress={() => navigation.navigate("About")}
      />
      <IconButton
        icon="settings-outline"
        label="Settings"
        color="textSecondary"
        onPress={() => navigation.navigate("Tabs", { screen: "Settings" })}
      />
    </View>
  );
  return (
    <ScreenLayout header={header}>
      <StorageNotice />
      <View style={styles.hero}>
        <BrandMark size={Math.round(height * MARK_HEIGHT_FRACTION)} />
        <AppText role="heading" variant="wordmark" color="accent" maxFontSizeMultiplier={1} style={styles.wordmark}>
          Moonwake
        </AppText>
        <AppText variant="headline" style={styles.centered}>
          Know when to be out there.
        </AppText>
        <AppText color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.centered}>
          Best times to hunt, fish and watch birds, anywhere on Earth. No account needed.
        </AppText>
      </View>
      <FirstLocationActions />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", justifyContent: "flex-end", marginRight: -SPACING.sm, marginVertical: -SPACING.xs },
  hero: {
    width: "100%",
    maxWidth: 310,
    alignSelf: "center",
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
  },
  wordmark: { textTransform: "uppercase" },
  centered: { textAlign: "center" },
});
