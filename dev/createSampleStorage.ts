import { roundCoordinatesForStorage } from "@/features/coordinates/roundCoordinatesForStorage";
import type { KeyValueStorage } from "@/services/KeyValueStorage";
import { getLocalDate } from "@/utils/timeZone";

import { createSampleTrips, SAMPLE_TRIP_LOCATIONS } from "./createSampleTrips";
import { createFakeStorage } from "./fakes/createFakeStorage";
import { seedStorage } from "./sampleData";
import { STANDS } from "./sampleStands";

const TIME_ZONE = "America/Chicago";
const TRIP_COUNT = 31;

/** The sample stands, moved from Oregon to Wisconsin, which has the zone of the sample trips. */
const HUNTING_LOCATIONS = STANDS.map((stand) => ({
  ...stand,
  ...roundCoordinatesForStorage({ lat: stand.lat - 1.12, lon: stand.lon + 30.85 }),
  timeZone: TIME_ZONE,
  shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 20 },
}));

/** Returns storage in memory with three coastal locations, four hunting stands and a season of trips before `nowMs`. */
export async function createSampleStorage(nowMs: number): Promise<KeyValueStorage> {
  const storage = createFakeStorage();
  const trips = createSampleTrips(TRIP_COUNT, getLocalDate(nowMs, TIME_ZONE));
  await seedStorage(storage, { locations: [...SAMPLE_TRIP_LOCATIONS, ...HUNTING_LOCATIONS], trips });
  return storage;
}
