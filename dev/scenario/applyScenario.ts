import type { Services } from "@/services/Services";
import { createStore } from "@/utils/createStore";

import type { Scenario } from "./Scenario";
import { createSampleStorage } from "../createSampleStorage";
import { createFakeExactAlarms } from "../fakes/createFakeExactAlarms";
import { createFakeGps } from "../fakes/createFakeGps";
import { createFakeNotifications } from "../fakes/createFakeNotifications";
import { createFakeWeather } from "../fakes/weather/createFakeWeather";

function rejectStorageCall(): Promise<never> {
  return Promise.reject(new Error("The scenario fails this storage call"));
}

export async function applyScenario(baseServices: Services, scenario: Scenario): Promise<Services> {
  const services = { ...baseServices };
  const { now } = scenario;
  if (now !== undefined) services.clock = { getNowMs: () => Date.parse(now) };

  if (scenario.weather !== undefined || scenario.usWeather !== undefined) {
    const weather = createFakeWeather(services.clock.getNowMs);
    weather.behavior = scenario.weather ?? "normal";
    weather.usBehavior = scenario.usWeather ?? "normal";
    services.fetch = weather.fetch;
  }
  if (scenario.network === "offline") {
    services.connectivity = createStore(false);
    services.fetch = () => Promise.reject(new TypeError("Network request failed"));
  }
  if (scenario.gps !== undefined) services.gps = Object.assign(createFakeGps(), { behavior: scenario.gps });
  // A fixed clock needs the fake too, because the base service rejects a trigger that is past on its own clock.
  if (scenario.notifications !== undefined || now !== undefined) {
    const notifications = createFakeNotifications(services.clock);
    notifications.behavior = scenario.notifications ?? "normal";
    services.notifications = notifications;
  }
  if (scenario.exactAlarms === "permissionDenied") services.exactAlarms = createFakeExactAlarms(false);
  if (scenario.data === "sample") services.storage = await createSampleStorage(services.clock.getNowMs());
  if (scenario.storage === "failingReads") {
    services.storage = { ...services.storage, getItem: rejectStorageCall, multiGet: rejectStorageCall };
  }
  if (scenario.storage === "failingWrites") {
    const failingCalls = { setItem: rejectStorageCall, multiSet: rejectStorageCall, multiRemove: rejectStorageCall };
    services.storage = { ...services.storage, ...failingCalls };
  }
  return services;
}
