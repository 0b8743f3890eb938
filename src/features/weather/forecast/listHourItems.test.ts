import { DAY_MS, HOUR_MS } from "@/utils/durations";
import { RIVER } from "@dev/sampleData";
import { buildSnapshot, NOW_MS } from "@tests/support/weatherFixtures";

import { listHourItems } from "./listHourItems";

test("lists now and the next 48 hours", () => {
  const items = listHourItems(buildSnapshot(), RIVER, "2027-10-17", NOW_MS);

  expect(items.map(({ isNow }) => isNow)).toEqual([true, ...Array(48).fill(false)]);
});

test("marks the hours inside the minor from 9:40 to 10:40 and the major from 13:41 to 15:41", () => {
  const items = listHourItems(buildSnapshot(), RIVER, "2027-10-17", NOW_MS).slice(0, 8);

  expect(items.map(({ periodKind }) => periodKind)).toEqual([null, "minor", null, null, null, "major", "major", null]);
});

test("lists nothing after the end of the forecast", () => {
  expect(listHourItems(buildSnapshot(), RIVER, "2027-10-24", NOW_MS + 7 * DAY_MS)).toEqual([]);
});

test("starts a later date at midnight in the zone of the location, not of the snapshot", () => {
  const [firstItem] = listHourItems(buildSnapshot(), { ...RIVER, timeZone: "America/Denver" }, "2027-10-19", NOW_MS);

  expect(firstItem.startMs).toBe(Date.parse("2027-10-19T00:00:00-06:00"));
});

test("lists 25 hours for the date on which DST ends", () => {
  const nowMs = Date.parse("2027-11-05T00:00:00Z");
  const snapshot = buildSnapshot({}, (index) => ({ time: new Date(nowMs + index * HOUR_MS).toISOString() }));

  expect(listHourItems(snapshot, RIVER, "2027-11-07", nowMs)).toHaveLength(25);
});
