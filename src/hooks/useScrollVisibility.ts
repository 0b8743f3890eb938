import { useRef, useState } from "react";
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from "react-native";

type ScrollVisibility = {
  isVisible: boolean;
  onChildLayout(event: LayoutChangeEvent): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
};

/** Tracks a direct child of a vertical scroll view. `isVisible` is false while it is scrolled past the top edge. */
export function useScrollVisibility(): ScrollVisibility {
  const childBottomRef = useRef(Infinity);
  const [isVisible, setIsVisible] = useState(true);
  return {
    isVisible,
    onChildLayout({ nativeEvent: { layout } }) {
      childBottomRef.current = layout.y + layout.height;
    },
    onScroll: ({ nativeEvent }) => setIsVisible(nativeEvent.contentOffset.y < childBottomRef.current),
  };
}
