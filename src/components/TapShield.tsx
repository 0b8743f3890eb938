import { createContext, type PropsWithChildren, type ReactElement, useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useRequiredContext } from "@/hooks/useRequiredContext";

/** Longer than the double-tap timeout of both platforms. */
const SHIELD_DURATION_MS = 350;

const TapShieldContext = createContext<(() => void) | null>(null);

type Props = PropsWithChildren<{ isInitiallyShielded?: boolean }>;

/** Covers `children` briefly, so that the second tap of a double tap reaches no control that the first revealed. */
export function TapShield({ isInitiallyShielded = false, children }: Props): ReactElement {
  const [isShielded, setIsShielded] = useState(isInitiallyShielded);
  const blockTaps = useCallback(() => setIsShielded(true), []);
  useEffect(() => {
    if (!isShielded) return;
    const timer = setTimeout(() => setIsShielded(false), SHIELD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isShielded]);

  return (
    <TapShieldContext value={blockTaps}>
      {children}
      {isShielded && <View testID="tapShield" collapsable={false} style={styles.shield} />}
    </TapShieldContext>
  );
}

export function useBlockTaps(): () => void {
  return useRequiredContext(TapShieldContext, "TapShield");
}

const styles = StyleSheet.create({
  shield: { position: "absolute", inset: 0, pointerEvents: "box-only" },
});
