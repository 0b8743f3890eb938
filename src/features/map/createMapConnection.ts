import type { MapWebViewHandle } from "@/services/MapWebView";

import { buildCommandScript, type MapActionCommand, type MapStateCommand, type MapViewport } from "./mapProtocol";

/** Holds the page's state, because the system can terminate a web view's process and the page then loads again. */
export type MapConnection = {
  attachWebView(webView: MapWebViewHandle | null): void;
  /** Sends `command` once the page is ready, unless it changes nothing, and again after each later load. */
  setPageState(command: MapStateCommand): void;
  runPageAction(command: MapActionCommand): void;
  /** Answers the page's `ready` message. */
  restorePageState(): void;
  /** Stores a viewport that the page has reported. */
  recordViewport(viewport: MapViewport): void;
  /** Returns null while the page has not yet reported the viewport for a camera of positions. */
  getViewport(): MapViewport | null;
};

export function createMapConnection(): MapConnection {
  const scriptsByType = new Map<MapStateCommand["type"], string>();
  let webView: MapWebViewHandle | null = null;
  let isPageReady = false;
  let viewport: MapViewport | null = null;

  function injectScript(script: string): void {
    if (isPageReady) webView?.injectJavaScript(script);
  }

  return {
    attachWebView(handle) {
      webView = handle;
    },
    setPageState(command) {
      const script = buildCommandScript(command);
      if (script === scriptsByType.get(command.type)) return;
      if (command.type === "setCamera") viewport = "center" in command.camera ? command.camera : null;
      scriptsByType.set(command.type, script);
      injectScript(script);
    },
    runPageAction: (command) => injectScript(buildCommandScript(command)),
    restorePageState() {
      isPageReady = true;
      for (const script of scriptsByType.values()) injectScript(script);
    },
    recordViewport(reportedViewport) {
      viewport = reportedViewport;
      scriptsByType.set("setCamera", buildCommandScript({ type: "setCamera", camera: reportedViewport }));
    },
    getViewport: () => viewport,
  };
}
