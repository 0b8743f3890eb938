import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Touchable } from "@/components/Touchable";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";

type Props = {
  name: string;
  description: string;
  isActive: boolean;
  onPress(): void;
  /** An icon button in the top corner. It is a sibling of the touchable area, so that a screen reader can reach it. */
  action: ReactNode;
  /** Lines below the description. */
  children?: ReactNode;
};

/** The layout of one entry in the list of locations. */
export function LocationCard({ name, description, isActive, onPress, action, children }: Props): ReactElement {
  return (
    <Card isHighlighted={isActive} style={styles.card}>
      <Touchable accessibilityHint="Shows the day at this place" onPress={() => onPress()} style={styles.body}>
        <View style={styles.heading}>
          {isActive && (
            <AppText variant="label" color="accent">
              Active
            </AppText>
          )}
          <AppText variant="headline" color="textHighlight">
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        </View>
        {children}
      </Touchable>
      <View style={styles.action}>{action}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: { padding: SPACING.md, gap: SPACING.sm },
  heading: { paddingRight: MIN_TOUCH_SIZE - SPACING.md },
  action: { position: "absolute", top: SPACING.xs, right: 0 },
});
