import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader speak `text` whenever it changes. iOS has no live regions, and Android has none on text. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
