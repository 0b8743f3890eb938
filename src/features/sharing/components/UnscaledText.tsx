import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";

/** Centred text for the shared image, which must not depend on the sender's system text size. */
export function UnscaledText({ style, ...textProps }: ComponentProps<typeof AppText>): ReactElement {
  return <AppText allowFontScaling={false} style={[styles.text, style]} {...textProps} />;
}

const styles = StyleSheet.create({
  text: { maxWidth: "100%", textAlign: "center" },
});
