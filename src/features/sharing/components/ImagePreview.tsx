import type { ReactElement, Ref } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import type { SeasonRow } from "@/features/sharing/buildSeasonRows";
import type { SharedContent } from "@/features/sharing/SharedContent";
import { RADIUS } from "@/theme/metrics";
import { ThemeContext, THEMES, useTheme } from "@/theme/ThemeContext";

import { ShareCard } from "./ShareCard";

const MAX_WIDTH = 380;

type Props = { row: SeasonRow; content: SharedContent; imageRef: Ref<View> };

/** In the Red theme, `imageRef` is a card in the Dark theme, and an opaque red copy covers it to protect night vision. */
export function ImagePreview({ row, content, imageRef }: Props): ReactElement {
  const theme = useTheme();
  const isRed = theme.name === "red";
  return (
    <>
      {isRed && (
        <AppText variant="caption" color="textSecondary" style={styles.caption}>
          The image is sent in full color.
        </AppText>
      )}
      <View role="group" aria-label="Image preview" style={[styles.preview, { borderColor: theme.colors.border }]}>
        <View aria-hidden={isRed}>
          <ThemeContext value={isRed ? THEMES.dark : theme}>
            <ShareCard row={row} content={content} imageRef={imageRef} />
          </ThemeContext>
        </View>
        {isRed && (
          <View style={[styles.overlay, { backgroundColor: theme.colors.backgroundTop }]}>
            <ShareCard row={row} content={content} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: "100%",
    maxWidth: MAX_WIDTH,
    alignSelf: "center",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: "hidden",
  },
  overlay: { position: "absolute", inset: 0 },
  caption: { textAlign: "center" },
});
