import { type ReactElement, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import type * as WebViewModule from "react-native-webview";

import type { MapWebViewProps } from "@/services/MapWebView";

/** The URL of a page loaded from an HTML string. It has no origin, so tile requests carry no Referer. */
const PAGE_URL = "about:blank";

export function DeviceMapWebView({
  ref,
  html,
  userAgent,
  accessibilityLabel,
  onMessage,
}: MapWebViewProps): ReactElement {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The library is evaluated when a map first opens.
  const { WebView }: typeof WebViewModule = require("react-native-webview");
  const webViewRef = useRef<WebViewModule.WebView>(null);
  // The system can end the web content process to free memory, which leaves the view blank until it is recreated.
  const [restartCount, setRestartCount] = useState(0);
  const restartWebView = (): void => setRestartCount((count) => count + 1);

  useImperativeHandle(ref, () => ({ injectJavaScript: (script) => webViewRef.current?.injectJavaScript(script) }), []);

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      source={{ html }}
      userAgent={userAgent}
      accessibilityLabel={accessibilityLabel}
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      allowsLinkPreview={false}
      // A long press adds a location, so iOS must not start a text selection or show its magnifier.
      textInteractionEnabled={false}
      // The page receives a limited font scale, which Android would otherwise multiply by the system's.
      textZoom={100}
      bounces={false}
      overScrollMode="never"
      nestedScrollEnabled
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: "transparent" },
});
