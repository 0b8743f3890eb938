import type { MapCommand, MapMessage } from "@/features/map/mapProtocol";

declare global {
  var ReactNativeWebView: { postMessage(data: string): void };
  var runMapCommand: (command: MapCommand) => void;
}

export function postMapMessage(message: MapMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Passes the app's commands to `runCommand`, and notifies the app when it can send them. */
export function connectToApp(runCommand: (command: MapCommand) => void): void {
  window.addEventListener("load", () => {
    window.runMapCommand = runCommand;
    postMapMessage({ type: "ready" });
  });
}
