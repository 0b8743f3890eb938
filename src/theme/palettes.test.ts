import { PALETTES } from "./palettes";

const TEXT_COLORS = [
  "textPrimary",
  "textSecondary",
  "textHighlight",
  "accent",
  "majorPeriod",
  "minorPeriod",
  "wind",
  "tide",
  "error",
];
const BACKGROUND_COLORS = [
  "backgroundTop",
  "backgroundBottom",
  "surface",
  "surfaceRaised",
  "inputBackground",
  "controlBackground",
  "selectedBackground",
];

function parseChannels(hexColor) {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255);
}

/** Relative luminance as defined by WCAG 2.2. */
function getLuminance(hexColor) {
  const [red, green, blue] = parseChannels(hexColor).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findPairsBelowRatio(palette, foregroundNames, backgroundNames, minRatio) {
  return foregroundNames
    .flatMap((foreground) => backgroundNames.map((background) => [foreground, background]))
    .filter(([foreground, background]) => getContrastRatio(palette[foreground], palette[background]) < minRatio);
}

describe.each(Object.entries(PALETTES))("the %s palette", (_name, palette) => {
  test("has 4.5:1 contrast for every text colour on every background", () => {
    expect(findPairsBelowRatio(palette, TEXT_COLORS, BACKGROUND_COLORS, 4.5)).toEqual([]);
  });

  test("has 4.5:1 contrast for the label of a primary button", () => {
    expect(getContrastRatio(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(4.5);
  });

  test("has 3:1 contrast for periods on the timeline", () => {
    expect(findPairsBelowRatio(palette, ["majorPeriod", "minorPeriod"], ["night", "daylight"], 3)).toEqual([]);
  });

  test("has 3:1 contrast for the border of an input", () => {
    expect(findPairsBelowRatio(palette, ["inputBorder"], ["surface", "inputBackground"], 3)).toEqual([]);
  });
});

test("the red palette keeps green and blue at or below a third of red", () => {
  const nonRedEntries = Object.entries(PALETTES.red).filter(([, color]) => {
    const [red, green, blue] = parseChannels(color);
    return Math.max(green, blue) > red / 3;
  });

  expect(nonRedEntries).toEqual([]);
});
