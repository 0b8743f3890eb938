import { applySign, type Axis } from "@/features/coordinates/axes";
import type { Coordinates } from "@/features/coordinates/Coordinates";
import { getDistanceKm } from "@/features/coordinates/getDistanceKm";

import { findZoneCity, ZONE_CITIES } from "./zoneCities";

/** `knownPositions` holds the saved locations and the last fix. */
export type HemisphereEvidence = { knownPositions: readonly Coordinates[]; deviceTimeZone: string };

/** Reaches the parts of a large country that are farthest from the cities that name its zones. */
const MAX_MIRROR_DISTANCE_KM = 2000;
const MIN_DISTANCE_RATIO = 3;
/** All positions within these radii of a reference point are equally likely. */
const KNOWN_POSITION_RADIUS_KM = 30;
const ZONE_CITY_RADIUS_KM = 200;

/** Returns `position` followed by its reflection in each combination of `axes`. */
export function listReflections(position: Coordinates, axes: readonly Axis[]): Coordinates[] {
  const listAngles = (axis: Axis): number[] =>
    axes.includes(axis) ? [position[axis], applySign(position[axis], true)] : [position[axis]];
  return listAngles("lat").flatMap((lat) => listAngles("lon").map((lon) => ({ lat, lon })));
}

function getMinDistanceKm(position: Coordinates, references: readonly Coordinates[]): number {
  return references.reduce((minKm, reference) => Math.min(minKm, getDistanceKm(position, reference)), Infinity);
}

/**
 * Returns the reflection of `position` in one or both of `unsignedAxes` if it is far more likely, and otherwise `null`.
 * That is so if it is near a reference point, and `position` is several times as far from every one. The reference
 * points are the known positions and the zone cities of the country that the device's zone is in.
 */
export function findLikelyMirror(
  position: Coordinates,
  unsignedAxes: readonly Axis[],
  { knownPositions, deviceTimeZone }: HemisphereEvidence,
): Coordinates | null {
  const deviceCountryName = findZoneCity(deviceTimeZone)?.countryName;
  const cities = ZONE_CITIES.filter(({ countryName }) => countryName === deviceCountryName);

  function getReferenceDistanceKm(candidate: Coordinates): number {
    return Math.min(
      Math.max(getMinDistanceKm(candidate, knownPositions), KNOWN_POSITION_RADIUS_KM),
      Math.max(getMinDistanceKm(candidate, cities), ZONE_CITY_RADIUS_KM),
    );
  }

  const maxDistanceKm = Math.min(MAX_MIRROR_DISTANCE_KM, getReferenceDistanceKm(position) / MIN_DISTANCE_RATIO);
  const [nearest] = listReflections(position, unsignedAxes)
    .map((reflection) => ({ reflection, distanceKm: getReferenceDistanceKm(reflection) }))
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearest?.reflection ?? null;
}
