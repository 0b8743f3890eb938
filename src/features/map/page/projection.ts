/** The highest zoom level of OpenStreetMap's tiles. */
export const MAX_ZOOM = 19;
export const TILE_SIZE_PX = 256;

/** Returns `lon` on the copy of the world that is nearest `referenceLon`. The result can exceed ±180. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon + 360 * Math.round((referenceLon - lon) / 360);
}
