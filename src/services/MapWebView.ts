import type { Ref } from "react";

export type MapWebViewHandle = { injectJavaScript(script: string): void };

/** The props of the web view that runs the map page. It fills its parent. */
export type MapWebViewProps = {
  ref: Ref<MapWebViewHandle>;
  html: string;
  /** Sent with tile requests, because OpenStreetMap's tile policy requires one that names the app. */
  userAgent: string;
  accessibilityLabel: string;
  /** Receives the unvalidated argument of the page's `window.ReactNativeWebView.postMessage`. */
  onMessage(data: string): void;
};
