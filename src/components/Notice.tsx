import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";

type Props = {
  icon: IconName;
  title: string;
  /** Describes the next action. */
  message?: string;
  isError?: boolean;
  /** Buttons below the text. */
  children?: ReactNode;
};

/** A card for an empty, offline or error state. */
export function Notice({ icon, title, message, isError = false, children }: Props): ReactElement {
  useAnnouncement(isError ? title : null);
  return (
    <Card>
      <View style={styles.row}>
        <Icon name={icon} size={26} color={isError ? "error" : "textSecondary"} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {message !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
