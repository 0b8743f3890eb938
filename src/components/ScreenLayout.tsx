import type { ReactElement, ReactNode, Ref } from "react";
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useScrollContentStyle } from "@/hooks/useScrollContentStyle";
import { CARD_GAP, SCREEN_PADDING, SPACING } from "@/theme/metrics";

import { ScreenBackground } from "./ScreenBackground";

type Props = Pick<ScrollViewProps, "scrollEnabled"> & {
  scrollViewRef?: Ref<ScrollView>;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false if `children` is a list that scrolls itself, and give that list `useScrollContentStyle()`. */
  isScrollable?: boolean;
  children: ReactNode;
};

/** The scaffold of every screen: background, safe areas, keyboard avoidance and scrolling. */
export function ScreenLayout({
  scrollViewRef,
  header,
  footer,
  isScrollable = true,
  children,
  ...scrollProps
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const contentStyle = useScrollContentStyle();
  const hasFooter = footer !== undefined;
  return (
    <View style={[styles.fill, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ScreenBackground />
      {/* The keyboard covers the bottom inset, which the content has already added to its padding. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
        {header !== undefined && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentStyle, hasFooter && styles.contentAboveFooter]}
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {hasFooter && <View style={[contentStyle, styles.footer]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.xs },
  content: { flexGrow: 1 },
  contentAboveFooter: { paddingBottom: CARD_GAP },
  footer: { paddingTop: SPACING.sm },
});
