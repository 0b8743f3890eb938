import { createLocationCollection } from "@/features/locations/createLocationCollection";
import type { Location } from "@/features/locations/Location";
import type { Trip } from "@/features/log/Trip";
import { createTripCollection, writeOpenTripId } from "@/features/log/tripStorage";
import type { Settings } from "@/features/settings/Settings";
import { writeSettings } from "@/features/settings/settingsStorage";
import type { KeyValueStorage } from "@/services/KeyValueStorage";

/** Sunday, October 17, 2027 at 9:02 AM at `RIVER`. */
export const SAMPLE_NOW = "2027-10-17T16:02:00.000Z";

const CREATED_AT = "2020-01-01T00:00:00.000Z";

export const RIVER: Location = {
  id: "river",
  name: "River",
  lat: 45.5,
  lon: -122.6,
  source: "manual",
  timeZone: "America/Los_Angeles",
  needsTimeZoneRefresh: false,
  isUS: true,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
};

export function createLocation(fields: Partial<Location>): Location {
  return { ...RIVER, isUS: false, ...fields };
}

export const ANNECY = createLocation({
  id: "annecy",
  name: "Lac d’Annecy",
  lat: 45.85,
  lon: 6.17,
  timeZone: "Europe/Paris",
});
export const TROMSO = createLocation({ id: "tromso", name: "Tromsø", lat: 69.65, lon: 18.96, timeZone: "Europe/Oslo" });
export const REYKJAVIK = createLocation({
  id: "reykjavik",
  name: "Reykjavík",
  lat: 64.15,
  lon: -21.94,
  timeZone: "Atlantic/Reykjavik",
});
export const FAIRBANKS = createLocation({
  id: "fairbanks",
  name: "Fairbanks",
  lat: 64.84,
  lon: -147.72,
  timeZone: "America/Anchorage",
});
export const APIA = createLocation({ id: "apia", name: "Apia", lat: -13.83, lon: -171.76, timeZone: "Pacific/Apia" });
export const MIRANDA = createLocation({
  id: "miranda",
  name: "Pūkorokoro Miranda shorebird hide, south",
  lat: -37.18,
  lon: 175.32,
  timeZone: "Pacific/Auckland",
});

export type UserData = { locations?: readonly Location[]; settings?: Partial<Settings>; trips?: readonly Trip[] };

/** Stores `locations` so that they load in the given order. The first is active unless `settings` names another. */
export async function seedStorage(
  storage: KeyValueStorage,
  { locations = [], settings, trips = [] }: UserData,
): Promise<void> {
  const createdAtMs = Date.parse(CREATED_AT);
  await createLocationCollection(storage).writeRecords(
    locations.map((location, index) => ({ ...location, createdAt: new Date(createdAtMs + index).toISOString() })),
  );
  await createTripCollection(storage).writeRecords(trips);
  const openTrip = trips.find(({ endMs }) => endMs === null);
  if (openTrip !== undefined) await writeOpenTripId(storage, openTrip.id);
  if (settings !== undefined) await writeSettings(storage, settings, createdAtMs);
}
