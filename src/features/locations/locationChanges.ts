import * as v from "valibot";

import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import type { GpsFix } from "@/services/Gps";

import { CURRENT_LOCATION_ID, CURRENT_LOCATION_NAME, type Location, locationSchema } from "./Location";
import { updateOptionChangeTimes } from "./locationOptions";
import { getProviderTimeZone, getTimeZoneOrigin, setProviderTimeZone } from "./providerTimeZone";

export type LocationChanges = Partial<Omit<Location, "id" | "createdAt" | "updatedAt">>;
export type NewLocation = LocationChanges & Pick<Location, "name" | "lat" | "lon" | "source">;

/** Throws for fields that would not pass validation when they are read back. */
export function buildLocation(id: string, fields: NewLocation, createdAtMs: number, deviceTimeZone: string): Location {
  const createdAt = new Date(createdAtMs).toISOString();
  const defaults = { timeZone: deviceTimeZone, needsTimeZoneRefresh: true, isUS: false };
  return v.parse(locationSchema, { ...defaults, ...fields, id, createdAt, updatedAt: createdAt });
}

export function buildCurrentLocation(fix: GpsFix, nowMs: number, deviceTimeZone: string): Location {
  const fields: NewLocation = { name: CURRENT_LOCATION_NAME, source: "gps", ...getFixFields(fix) };
  return buildLocation(CURRENT_LOCATION_ID, fields, nowMs, deviceTimeZone);
}

/** An absent list equals an empty one. */
function isUnchanged(location: Location, changes: LocationChanges): boolean {
  const fieldNames = Object.keys(changes) as (keyof LocationChanges)[];
  return fieldNames.every((name) => JSON.stringify(changes[name] ?? []) === JSON.stringify(location[name] ?? []));
}

/**
 * Applies the user's `changes`. A restore compares `updatedAt`, so an edit that changes nothing keeps it. So does the
 * current location, where it is the time of the last fix.
 */
export function applyEdit(location: Location, changes: LocationChanges, nowMs: number): Location {
  if (isUnchanged(location, changes)) return location;
  const editedLocation = applyChanges(location, changes, nowMs);
  if (location.id !== CURRENT_LOCATION_ID) return editedLocation;
  const optionChangeTimesMs = updateOptionChangeTimes(location, editedLocation, nowMs);
  return { ...editedLocation, optionChangeTimesMs, updatedAt: location.updatedAt };
}

export function applyFix(currentLocation: Location, fix: GpsFix, nowMs: number): Location {
  return applyChanges(currentLocation, isRedundantFix(fix, currentLocation) ? {} : getFixFields(fix), nowMs);
}

function applyChanges(location: Location, changes: LocationChanges, nowMs: number): Location {
  const updatedLocation = { ...location, ...changes, updatedAt: new Date(nowMs).toISOString() };
  return setProviderTimeZone(updatedLocation, getProviderTimeZone(updatedLocation), getTimeZoneOrigin(location));
}

function getFixFields({ lat, lon, accuracyM }: GpsFix): Pick<Location, "lat" | "lon" | "accuracyM"> {
  return { lat, lon, accuracyM: accuracyM ?? undefined };
}

/** Returns true if `fix` is less accurate than the stored fix and its accuracy circle contains that fix. */
function isRedundantFix(fix: GpsFix, currentLocation: Location): boolean {
  if (fix.accuracyM === null) return false;
  const isLessAccurate = fix.accuracyM > (currentLocation.accuracyM ?? 0);
  return isLessAccurate && getDistanceKm(fix, currentLocation) * 1000 <= fix.accuracyM;
}
