import { type ReactElement, type ReactNode, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";

function renderDeleteHint(): ReactElement {
  return (
    <View aria-hidden style={styles.hint}>
      <Icon name="trash-outline" size={24} color="error" />
      <AppText variant="captionStrong" color="error" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        Delete
      </AppText>
    </View>
  );
}

type Props = { onSwipe(): void; children: ReactNode };

/** Calls `onSwipe` after a swipe to the left, and returns `children` to their position. */
export function SwipeToDelete({ onSwipe, children }: Props): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      renderRightActions={renderDeleteHint}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onSwipe();
      }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  hint: { width: 96, alignItems: "center", justifyContent: "center", gap: SPACING.xs },
});
