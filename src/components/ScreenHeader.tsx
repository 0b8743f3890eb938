import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { HEADER_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

type Props = {
  /** The small label above the title. */
  overline: string;
  title: string;
  onBack?(): void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
};

export function ScreenHeader({ overline, title, onBack, actions }: Props): ReactElement {
  return (
    <View style={styles.header}>
      {onBack !== undefined && (
        <View style={styles.backButton}>
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
        </View>
      )}
      <View style={styles.text}>
        <AppText variant="label" color="accent" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
          {overline}
        </AppText>
        <AppText role="heading" variant="title" color="textHighlight" maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}>
          {title}
        </AppText>
      </View>
      {actions !== undefined && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.sm },
  backButton: { marginLeft: -SPACING.md },
  text: { flex: 1 },
  actions: { flexDirection: "row", marginRight: -SPACING.sm },
});
