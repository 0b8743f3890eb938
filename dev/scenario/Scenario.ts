import * as v from "valibot";

import { GPS_BEHAVIORS } from "../fakes/createFakeGps";
import { NOTIFICATION_BEHAVIORS } from "../fakes/createFakeNotifications";
import { WEATHER_BEHAVIORS } from "../fakes/weather/createFakeWeather";
import { SAMPLE_NOW } from "../sampleData";

/** The values that the scenario menu offers for each field. */
export const SCENARIO_OPTIONS = {
  data: ["sample"],
  network: ["offline"],
  weather: WEATHER_BEHAVIORS,
  usWeather: WEATHER_BEHAVIORS,
  gps: GPS_BEHAVIORS,
  notifications: NOTIFICATION_BEHAVIORS,
  exactAlarms: ["permissionDenied"],
  storage: ["failingReads", "failingWrites"],
  now: [SAMPLE_NOW],
} as const;

const scenarioSchema = v.partial(
  v.object({
    /** Replaces the stored data with sample locations and trips, in memory only. */
    data: v.picklist(SCENARIO_OPTIONS.data),
    network: v.picklist(SCENARIO_OPTIONS.network),
    weather: v.picklist(SCENARIO_OPTIONS.weather),
    usWeather: v.picklist(SCENARIO_OPTIONS.usWeather),
    gps: v.picklist(SCENARIO_OPTIONS.gps),
    notifications: v.picklist(SCENARIO_OPTIONS.notifications),
    exactAlarms: v.picklist(SCENARIO_OPTIONS.exactAlarms),
    storage: v.picklist(SCENARIO_OPTIONS.storage),
    /** Fixes the clock at this instant. */
    now: v.pipe(v.string(), v.isoTimestamp()),
  }),
);

/** Each field that is present replaces a service with a fake. */
export type Scenario = v.InferOutput<typeof scenarioSchema>;

/** Throws for a parameter that has an unsupported value. */
export function parseScenario(queryString: string): Scenario {
  return v.parse(scenarioSchema, Object.fromEntries(new URLSearchParams(queryString)));
}
