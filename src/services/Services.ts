import type { ComponentType } from "react";

import type { ReadableStore, Unsubscribe } from "@/utils/createStore";

import type { ExactAlarms } from "./ExactAlarms";
import type { Fetch } from "./Fetch";
import type { Files } from "./Files";
import type { Gps } from "./Gps";
import type { KeyValueStorage } from "./KeyValueStorage";
import type { Localization } from "./Localization";
import type { MapWebViewProps } from "./MapWebView";
import type { Notifications } from "./Notifications";
import type { Sharing } from "./Sharing";
import type { WidgetPublisher } from "./WidgetPublisher";

export type Clock = { getNowMs(): number };

export type Lifecycle = {
  /** Calls `listener` each time the app returns from the background. */
  subscribeToResume(listener: (backgroundDurationMs: number) => void): Unsubscribe;
};

export type Links = {
  /** Returns the URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
};

export type Haptics = { playSelection(): void; playImpact(): void };

/** Everything that leaves JavaScript. The entry point passes device adapters or fakes to `App`. */
export type Services = {
  appVersion: string;
  /** Names the app to the weather and tile hosts. It is identical for every installation of a version. */
  userAgent: string;
  fetch: Fetch;
  storage: KeyValueStorage;
  clock: Clock;
  localization: Localization;
  lifecycle: Lifecycle;
  /** True unless the device is known to have no network connection. */
  connectivity: ReadableStore<boolean>;
  gps: Gps;
  haptics: Haptics;
  links: Links;
  clipboard: { readText(): Promise<string> };
  files: Files;
  sharing: Sharing;
  notifications: Notifications;
  /** Null on iOS, which has no such permission. */
  exactAlarms: ExactAlarms | null;
  widgetPublisher: WidgetPublisher;
  MapWebView: ComponentType<MapWebViewProps>;
  createUuid(): string;
  /** Writes a handled error to the device log. */
  reportError(error: unknown): void;
};
