import { type ReactElement, useImperativeHandle, useState } from "react";
import { View } from "react-native";

import type { MapWebViewProps } from "@/services/MapWebView";

/**
 * Runs no page. A test sends a page message with `fireEvent(map, "message", data)`, and reads the injected scripts from
 * the accessibility value.
 */
export function FakeMapWebView({ ref, accessibilityLabel }: MapWebViewProps): ReactElement {
  const [injectedCode, setInjectedCode] = useState("");

  useImperativeHandle(ref, () => ({ injectJavaScript: (script) => setInjectedCode((code) => code + script) }), []);

  return <View accessibilityLabel={accessibilityLabel} accessibilityValue={{ text: injectedCode }} />;
}
