import type { Body, Observer } from "@/features/astronomy/coordinates";
import { findBodyEvents } from "@/features/astronomy/findBodyEvents";
import { getHorizontalPosition } from "@/features/astronomy/getHorizontalPosition";
import { getPointAtBearing } from "@/utils/compass";
import { DAY_MS, HOUR_MS } from "@/utils/durations";
import { areOverlapping, type TimeInterval } from "@/utils/timeInterval";

/** Returns the intervals from rise to set that overlap `dateInterval`, each cut off one day outside it. */
export function findBodyPasses(body: Body, observer: Observer, dateInterval: TimeInterval): TimeInterval[] {
  const searchStartMs = dateInterval.startMs - DAY_MS;
  const searchEndMs = dateInterval.endMs + DAY_MS;
  const passes: TimeInterval[] = [];
  let riseMs = getHorizontalPosition(body, searchStartMs, observer).isAboveHorizon ? searchStartMs : null;
  for (const { kind, timestampMs } of findBodyEvents(body, observer, searchStartMs, searchEndMs)) {
    if (kind === `${body}rise`) riseMs = timestampMs;
    if (kind === `${body}set` && riseMs !== null) {
      passes.push({ startMs: riseMs, endMs: timestampMs });
      riseMs = null;
    }
  }
  if (riseMs !== null) passes.push({ startMs: riseMs, endMs: searchEndMs });
  return passes.filter((pass) => areOverlapping(pass, dateInterval));
}

/** Returns an SVG path along a circle of `radius` through the azimuths that `body` covers during `pass`. */
export function buildPassPath(body: Body, observer: Observer, pass: TimeInterval, radius: number): string {
  const durationMs = pass.endMs - pass.startMs;
  const stepCount = Math.max(1, Math.ceil(durationMs / HOUR_MS));
  let path = "";
  let previousAzimuthDeg = 0;
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex += 1) {
    const { azimuthDeg } = getHorizontalPosition(body, pass.startMs + (durationMs * stepIndex) / stepCount, observer);
    const { x, y } = getPointAtBearing(azimuthDeg, radius);
    const isClockwise = (azimuthDeg - previousAzimuthDeg + 360) % 360 < 180;
    const command = stepIndex === 0 ? "M" : `A${radius} ${radius} 0 0 ${isClockwise ? 1 : 0} `;
    path += `${command}${x.toFixed(2)} ${y.toFixed(2)}`;
    previousAzimuthDeg = azimuthDeg;
  }
  return path;
}
