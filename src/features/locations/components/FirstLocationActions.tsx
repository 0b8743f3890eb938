import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { useOpenCurrentLocation } from "@/features/locations/hooks/useOpenCurrentLocation";
import { CARD_GAP, CONTROL_MAX_FONT_SCALE } from "@/theme/metrics";

import { GpsErrorNotice } from "./GpsErrorNotice";
import { GpsSearchingCard } from "./GpsSearchingCard";

export function FirstLocationActions(): ReactElement {
  const navigation = useNavigation();
  const { pendingStatus, openCurrentLocation } = useOpenCurrentLocation();
  const openEditor = (): void => navigation.navigate("LocationEditor", {});

  return (
    <View style={styles.actions}>
      {pendingStatus?.state === "failed" ? (
        <GpsErrorNotice
          errorCode={pendingStatus.errorCode}
          onRetry={openCurrentLocation}
          onEnterManually={openEditor}
        />
      ) : (
        <>
          <AppText color="textSecondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} style={styles.prompt}>
            Add a place or use GPS
          </AppText>
          {pendingStatus?.state === "searching" ? (
            <GpsSearchingCard />
          ) : (
            <Button label="Use GPS" onPress={openCurrentLocation} />
          )}
          <Button variant="secondary" label="Add place" onPress={openEditor} />
        </>
      )}
      <Button variant="text" label="Import or restore" onPress={() => navigation.navigate("Transfer")} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: CARD_GAP },
  prompt: { textAlign: "center" },
});
