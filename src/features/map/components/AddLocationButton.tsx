import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { MIN_TOUCH_SIZE } from "@/theme/metrics";

/** A pin with a plus sign, because a plus sign alone is the map's zoom button. */
export function AddLocationButton({ onPress }: { onPress(): void }): ReactElement {
  return (
    <Touchable aria-label="Add place at map center" onPress={() => onPress()} style={styles.button}>
      <Icon name="location-outline" size={24} />
      <View style={styles.badge}>
        <Icon name="add-circle" size={16} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  badge: { position: "absolute", right: 4, bottom: 6 },
});
