import { buildSnapshot, NOW_MS } from "@tests/support/weatherFixtures";

import { buildPressureChart } from "./buildPressureChart";
import { getPressureTrend } from "./pressure";

const CHART_SIZE = { width: 720, height: 80 };

function buildPressureSnapshot(getPressureHpa) {
  return buildSnapshot({}, (index) => ({ pressureHpa: getPressureHpa(index) }));
}

function buildChart(getPressureHpa) {
  return buildPressureChart(buildPressureSnapshot(getPressureHpa), NOW_MS, CHART_SIZE);
}

test.each([
  [1023.1, 1024.1, "rising"],
  [1016, 1016.9, "steady"],
  [1016, 1015.1, "steady"],
  [1016, 1015, "falling"],
  [null, 1016, null],
])("a change from %p to %p hPa in three hours has the trend %p", (startHpa, endHpa, expectedTrend) => {
  const snapshot = buildPressureSnapshot((index) => (index === 30 ? startHpa : endHpa));

  expect(getPressureTrend(snapshot, NOW_MS)).toBe(expectedTrend);
});

test("the chart spans 24 hours back and 48 hours ahead", () => {
  expect(buildChart((index) => 900 + index)).toMatchObject({ minHpa: 910, maxHpa: 981 });
});

test("the chart centres a constant pressure", () => {
  expect(buildChart(() => 1016).nowPoint.y).toBe(40);
});

test("the chart has a gap at an hour without a pressure", () => {
  const { futurePath } = buildChart((index) => (index === 50 ? null : 1016));

  expect(futurePath.match(/M/g)).toHaveLength(2);
});

test("there is no chart without any pressure", () => {
  expect(buildChart(() => null)).toBeNull();
});
