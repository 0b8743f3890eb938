const FEET_PER_METER = 3.28084;
const FEET_PER_MILE = 5280;

/** Returns "8 m (26 ft)" or "2.4 km (1.5 mi)". Both systems are shown because there is no distance unit setting. */
export function formatAccuracy(accuracyM: number): string {
  const accuracyFt = accuracyM * FEET_PER_METER;
  if (accuracyM < 1000) return `${Math.ceil(accuracyM)} m (${Math.round(accuracyFt)} ft)`;
  return `${(accuracyM / 1000).toFixed(1)} km (${(accuracyFt / FEET_PER_MILE).toFixed(1)} mi)`;
}
