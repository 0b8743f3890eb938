import { DAY_MS } from "@/utils/durations";
import { RIVER } from "@dev/sampleData";
import { buildSnapshot, NOW_MS } from "@tests/support/weatherFixtures";

import { listHourItems } from "./listHourItems";

test("lists now and the next 48 hours", () => {
  const items = listHourItems(buildSnapshot(), RIVER, NOW_MS);

  expect(items.map(({ isNow }) => isNow)).toEqual([true, ...Array(48).fill(false)]);
});

test("marks the hours inside the minor from 9:40 to 10:40 and the major from 13:41 to 15:41", () => {
  const items = listHourItems(buildSnapshot(), RIVER, NOW_MS).slice(0, 8);

  expect(items.map(({ periodKind }) => periodKind)).toEqual([null, "minor", null, null, null, "major", "major", null]);
});

test("lists nothing after the end of the forecast", () => {
  expect(listHourItems(buildSnapshot(), RIVER, NOW_MS + 7 * DAY_MS)).toEqual([]);
});
