import type { Location, WindDirection } from "@/features/locations/Location";
import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { getLocalDate } from "@/utils/timeZone";

import { createSampleTrips, SAMPLE_TRIP_LOCATIONS } from "./createSampleTrips";
import { createFakeStorage } from "./fakes/createFakeStorage";
import { createLocation, seedStorage } from "./sampleData";

const TIME_ZONE = "America/Chicago";
const TRIP_COUNT = 31;

function createStand(name: string, lat: number, lon: number, preferredWinds: WindDirection[]): Location {
  const shootingHours = { minutesBeforeSunrise: 30, minutesAfterSunset: 20 };
  return createLocation({ id: name, name, lat, lon, timeZone: TIME_ZONE, isUS: true, shootingHours, preferredWinds });
}

const STANDS = [
  createStand("Creek crossing", 44.38, -91.75, ["S", "SW"]),
  createStand("Bean field", 44.3865, -91.7425, ["W", "NW"]),
  createStand("Pinch point", 44.3775, -91.741, ["SW", "W"]),
  createStand("Oak ridge", 44.387, -91.7535, ["N", "NE"]),
];

/** Returns storage in memory with three coastal locations, four hunting stands and a season of trips before `nowMs`. */
export async function createSampleStorage(nowMs: number): Promise<KeyValueStorage> {
  const storage = createFakeStorage();
  const trips = createSampleTrips(TRIP_COUNT, getLocalDate(nowMs, TIME_ZONE));
  await seedStorage(storage, { locations: [...SAMPLE_TRIP_LOCATIONS, ...STANDS], trips });
  return storage;
}
