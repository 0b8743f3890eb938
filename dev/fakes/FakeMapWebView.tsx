import { type ReactElement, useImperativeHandle, useState } from "react";
import { View } from "react-native";

import type { MapWebViewProps } from "@/services/MapWebView";

/**
 * Runs no page. A test sends a page message with `fireEvent(map, "message", data)`, and reads the last injected script
 * from the accessibility value.
 */
export function FakeMapWebView({ ref, accessibilityLabel }: MapWebViewProps): ReactElement {
  const [injectedScript, setInjectedScript] = useState("");

  useImperativeHandle(ref, () => ({ injectJavaScript: setInjectedScript }), []);

  return <View accessibilityLabel={accessibilityLabel} accessibilityValue={{ text: injectedScript }} />;
}
