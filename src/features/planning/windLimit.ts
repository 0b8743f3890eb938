import { convertWindSpeed, KPH_PER_WIND_UNIT, type WindUnit } from "@/utils/formatUnits";

/** In the displayed unit. */
const STEP_SPEED = 5;
const MAX_LIMIT_KPH = 100;

/** Returns the adjacent multiple of `STEP_SPEED` in `windUnit`, converted to km/h, or null at the end of the range. */
export function stepWindLimitKph(limitKph: number, direction: -1 | 1, windUnit: WindUnit): number | null {
  const stepCount = convertWindSpeed(limitKph, windUnit) / STEP_SPEED;
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const nextLimitKph = nextStepCount * STEP_SPEED * KPH_PER_WIND_UNIT[windUnit];
  return nextLimitKph <= 0 || (direction === 1 && nextLimitKph > MAX_LIMIT_KPH) ? null : nextLimitKph;
}
