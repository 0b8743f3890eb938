import type { Clock, Haptics, Lifecycle, Services } from "@/services/Services";
import { createEmitter } from "@/utils/createEmitter";
import { createStore, type Store } from "@/utils/createStore";

import { createFakeExactAlarms, type FakeExactAlarms } from "./createFakeExactAlarms";
import { createFakeFiles, type FakeFiles } from "./createFakeFiles";
import { createFakeGps, type FakeGps } from "./createFakeGps";
import { createFakeLinks, type FakeLinks } from "./createFakeLinks";
import { createFakeLocalization, type FakeLocalization } from "./createFakeLocalization";
import { createFakeNotifications, type FakeNotifications } from "./createFakeNotifications";
import { createFakeSharing, type FakeSharing } from "./createFakeSharing";
import { createFakeStorage, type FakeStorage } from "./createFakeStorage";
import { createFakeWidgetPublisher, type FakeWidgetPublisher } from "./createFakeWidgetPublisher";
import { FakeMapWebView } from "./FakeMapWebView";
import appConfig from "../../app.json";
import { createFakeWeather, type FakeWeather } from "./weather/createFakeWeather";

type FakeServices = Services & {
  weather: FakeWeather;
  storage: FakeStorage;
  localization: FakeLocalization;
  lifecycle: Lifecycle & { emitResume(backgroundDurationMs: number): void };
  connectivity: Store<boolean>;
  gps: FakeGps;
  haptics: Haptics & { playedEffects: string[] };
  links: FakeLinks;
  clipboard: { text: string };
  files: FakeFiles;
  sharing: FakeSharing;
  notifications: FakeNotifications;
  exactAlarms: FakeExactAlarms;
  widgetPublisher: FakeWidgetPublisher;
  reportedErrors: unknown[];
};

export function createFakeServices(clock: Clock): FakeServices {
  const weather = createFakeWeather(clock.getNowMs);
  const resumeEmitter = createEmitter<number>();
  let uuidCount = 0;

  const services: FakeServices = {
    appVersion: appConfig.expo.version,
    userAgent: `Moonwake/${appConfig.expo.version} (development)`,
    weather,
    fetch: (url, options) => weather.fetch(url, options),
    storage: createFakeStorage(),
    clock,
    localization: createFakeLocalization(),
    lifecycle: { subscribeToResume: resumeEmitter.subscribe, emitResume: resumeEmitter.emit },
    connectivity: createStore(true),
    gps: createFakeGps(),
    haptics: {
      playedEffects: [],
      playSelection: () => services.haptics.playedEffects.push("selection"),
      playImpact: () => services.haptics.playedEffects.push("impact"),
    },
    links: createFakeLinks(),
    clipboard: { text: "", readText: async () => services.clipboard.text },
    files: createFakeFiles(),
    sharing: createFakeSharing(),
    notifications: createFakeNotifications(clock),
    exactAlarms: createFakeExactAlarms(),
    widgetPublisher: createFakeWidgetPublisher(),
    MapWebView: FakeMapWebView,
    createUuid() {
      uuidCount += 1;
      return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, "0")}`;
    },
    reportedErrors: [],
    reportError: (error) => services.reportedErrors.push(error),
  };
  return services;
}
