import AsyncStorage from "@react-native-async-storage/async-storage";
import { getStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";

import { deviceLifecycle } from "@/services/device/deviceLifecycle";
import { deviceLocalization } from "@/services/device/deviceLocalization";
import type { Services } from "@/services/Services";

import { browserFiles } from "./browserFiles";
import { browserSharing } from "./browserSharing";
import { MapIframe } from "./MapIframe";
import { createFakeServices } from "../fakes/createFakeServices";

/** Uses a device adapter where its library runs in a browser and contacts no host, and a fake everywhere else. */
export function createBrowserServices(): Services {
  return {
    ...createFakeServices({ getNowMs: Date.now }),
    storage: AsyncStorage,
    localization: deviceLocalization,
    lifecycle: deviceLifecycle,
    clipboard: { readText: getStringAsync },
    files: browserFiles,
    sharing: browserSharing,
    MapWebView: MapIframe,
    createUuid: randomUUID,
    reportError: console.warn,
  };
}
