import AsyncStorage from "@react-native-async-storage/async-storage";
import { getStringAsync } from "expo-clipboard";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { impactAsync, selectionAsync } from "expo-haptics";

import type { Services } from "@/services/Services";

import { createDeviceConnectivity } from "./createDeviceConnectivity";
import { deviceFiles } from "./deviceFiles";
import { deviceGps } from "./deviceGps";
import { deviceLifecycle } from "./deviceLifecycle";
import { deviceLinks } from "./deviceLinks";
import { deviceLocalization } from "./deviceLocalization";
import { DeviceMapWebView } from "./DeviceMapWebView";
import { deviceSharing } from "./deviceSharing";
import { installCryptoPolyfill } from "./installCryptoPolyfill";
import { startCacheCleanup } from "./shareCachedFile";

function reportError(error: unknown): void {
  console.warn(error);
}

/** Creates the device services that are the same in a native build and in Expo Go. */
export function createCoreServices(): Omit<Services, "notifications" | "exactAlarms" | "widgetPublisher"> {
  installCryptoPolyfill();
  startCacheCleanup({ lifecycle: deviceLifecycle, reportError });
  const appVersion = Constants.expoConfig?.version;
  if (appVersion === undefined) throw new Error("expo.version is missing from the app configuration");
  return {
    appVersion,
    userAgent: `Moonwake/${appVersion} (com.moonwake.app)`,
    fetch: (url, options) => fetch(url, { ...options, credentials: "omit" }),
    storage: AsyncStorage,
    clock: { getNowMs: Date.now },
    localization: deviceLocalization,
    lifecycle: deviceLifecycle,
    connectivity: createDeviceConnectivity(deviceLifecycle, reportError),
    gps: deviceGps,
    haptics: {
      playSelection: () => void selectionAsync().catch(reportError),
      playImpact: () => void impactAsync().catch(reportError),
    },
    links: deviceLinks,
    clipboard: { readText: getStringAsync },
    files: deviceFiles,
    sharing: deviceSharing,
    MapWebView: DeviceMapWebView,
    createUuid: randomUUID,
    reportError,
  };
}
