import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = {
  name: string;
  /** The text at the end of the first line. */
  distanceText?: string;
  isActive: boolean;
  onPress(): void;
  /** An icon button at the end. It is a sibling of the touchable area, so that a screen reader can reach it. */
  action: ReactNode;
  /** Lines below the name. */
  children: ReactNode;
};

/** The layout of one entry in the list. With three lines it is 63 dp high, so eight fit a 390 x 844 screen. */
export function LocationRow({ name, distanceText, isActive, onPress, action, children }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {isActive && <View style={[styles.activeBar, { backgroundColor: colors.accent }]} />}
      <Touchable accessibilityHint="Shows the day at this place" onPress={() => onPress()} style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" color="textHighlight" style={styles.name}>
            {name}
          </AppText>
          {isActive && (
            <AppText variant="label" color="accent">
              Active
            </AppText>
          )}
          {distanceText !== undefined && (
            <AppText variant="footnote" color="textSecondary" style={styles.distance}>
              {distanceText}
            </AppText>
          )}
        </View>
        {children}
      </Touchable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  activeBar: { position: "absolute", top: 0, bottom: 0, left: 0, width: 3 },
  body: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    justifyContent: "center",
    paddingVertical: 5,
    paddingLeft: SPACING.md,
  },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  name: { maxWidth: "100%" },
  distance: { marginLeft: "auto" },
});
