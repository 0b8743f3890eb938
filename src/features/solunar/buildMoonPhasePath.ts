export type MoonAppearance = { illumination: number; isWaxing: boolean; lat: number };

/** Returns the SVG path of the illuminated part of a disc of `radius` that is centred on the origin. */
export function buildMoonPhasePath({ illumination, isWaxing, lat }: MoonAppearance, radius: number): string {
  const isNorthern = lat >= 0;
  const isLitOnRight = isWaxing === isNorthern;
  const limbSweep = isLitOnRight ? 1 : 0;
  // The terminator is half an ellipse that bulges towards the lit limb for a crescent, and away from it when gibbous.
  const terminatorSweep = illumination > 0.5 ? limbSweep : 1 - limbSweep;
  const terminatorRadius = (radius * Math.abs(1 - 2 * illumination)).toFixed(2);
  const limb = `A${radius} ${radius} 0 0 ${limbSweep} 0 ${radius}`;
  const terminator = `A${terminatorRadius} ${radius} 0 0 ${terminatorSweep} 0 ${-radius}`;
  return `M0 ${-radius}${limb}${terminator}Z`;
}
