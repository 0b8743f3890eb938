import type { MapWebViewHandle } from "@/services/MapWebView";

import {
  buildCommandScript,
  type MapActionCommand,
  type MapCommand,
  type MapStateCommand,
  type MapViewport,
} from "./mapProtocol";

/** Holds the page's state, because the system can terminate a web view's process and the page then loads again. */
export type MapConnection = {
  attachWebView(webView: MapWebViewHandle | null): void;
  /** Sends `command` if the page is ready, and again after each later load. */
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
  const commandsByType = new Map<MapStateCommand["type"], MapStateCommand>();
  let webView: MapWebViewHandle | null = null;
  let isPageReady = false;

  function sendCommand(command: MapCommand): void {
    if (isPageReady) webView?.injectJavaScript(buildCommandScript(command));
  }

  return {
    attachWebView(handle) {
      webView = handle;
    },
    setPageState(command) {
      commandsByType.set(command.type, command);
      sendCommand(command);
    },
    runPageAction: sendCommand,
    restorePageState() {
      isPageReady = true;
      for (const command of commandsByType.values()) sendCommand(command);
    },
    recordViewport(viewport) {
      commandsByType.set("setCamera", { type: "setCamera", camera: viewport });
    },
    getViewport() {
      const command = commandsByType.get("setCamera");
      return command?.type === "setCamera" && "center" in command.camera ? command.camera : null;
    },
  };
}
