import { createSingleTapFilter } from "./createSingleTapFilter";

/** Taps at x = 0 and, after `delayMs`, at `secondX`. Returns the x of each reported tap. */
function tapTwice(delayMs, secondX) {
  jest.useFakeTimers();
  const reportedXs = [];
  const { handleTap } = createSingleTapFilter(({ containerPoint }) => reportedXs.push(containerPoint.x));
  handleTap({ containerPoint: { x: 0, y: 0 } });
  jest.advanceTimersByTime(delayMs);
  handleTap({ containerPoint: { x: secondX, y: 0 } });
  jest.runAllTimers();
  return reportedXs;
}

test("reports neither tap of a double tap", () => {
  expect(tapTwice(250, 10)).toEqual([]);
});

test("reports two taps that are a second apart", () => {
  expect(tapTwice(1000, 10)).toEqual([0, 10]);
});

test("reports the last of two quick taps that are far apart", () => {
  expect(tapTwice(250, 200)).toEqual([200]);
});
