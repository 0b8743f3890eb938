/** An amplitude in metres with its phase lag, or a node factor with its equilibrium argument. */
export type Phasor = { magnitude: number; angleDeg: number };

const STEPS_PER_MAGNITUDE_UNIT = 10_000;
const STEPS_PER_DEG = 100;
const STEPS_PER_TURN = 360 * STEPS_PER_DEG;

// A phasor is one integer, written as 5 base-85 digits. The digits are ASCII, which Hermes stores in one byte each.
const RADIX = 85;
const DIGIT_COUNT = 5;
const ZERO_CHAR_CODE = 40;
const MAX_MAGNITUDE = 12;

function encodePhasor({ magnitude, angleDeg }: Phasor): string {
  if (!(magnitude >= 0 && magnitude <= MAX_MAGNITUDE)) {
    throw new RangeError(`magnitude must be between 0 and ${MAX_MAGNITUDE}, received ${magnitude}`);
  }
  const angleSteps = ((Math.round(angleDeg * STEPS_PER_DEG) % STEPS_PER_TURN) + STEPS_PER_TURN) % STEPS_PER_TURN;
  let value = Math.round(magnitude * STEPS_PER_MAGNITUDE_UNIT) * STEPS_PER_TURN + angleSteps;
  let digits = "";
  while (digits.length < DIGIT_COUNT) {
    digits = String.fromCharCode(ZERO_CHAR_CODE + (value % RADIX)) + digits;
    value = Math.floor(value / RADIX);
  }
  return digits;
}

/** Rounds magnitudes to 0.0001 and angles to 0.01 degrees. */
export function encodePhasors(phasors: readonly Phasor[]): string {
  return phasors.map(encodePhasor).join("");
}

export function countPhasors(encodedPhasors: string): number {
  return encodedPhasors.length / DIGIT_COUNT;
}

export function decodePhasor(encodedPhasors: string, phasorIndex: number): Phasor {
  let value = 0;
  for (let digitIndex = 0; digitIndex < DIGIT_COUNT; digitIndex += 1) {
    value = value * RADIX + encodedPhasors.charCodeAt(phasorIndex * DIGIT_COUNT + digitIndex) - ZERO_CHAR_CODE;
  }
  return {
    magnitude: Math.floor(value / STEPS_PER_TURN) / STEPS_PER_MAGNITUDE_UNIT,
    angleDeg: (value % STEPS_PER_TURN) / STEPS_PER_DEG,
  };
}
