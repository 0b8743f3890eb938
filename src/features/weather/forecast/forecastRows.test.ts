import { DAY_MS } from "@/utils/durations";
import { buildSnapshot, NOW_MS } from "@tests/support/weatherFixtures";

import { findDailyRow, listDailyRows, listUpcomingHours, listUsWindRows } from "./forecastRows";

const snapshot = buildSnapshot();

test("upcoming hours start after now, not at midnight", () => {
  expect(listUpcomingHours(snapshot, NOW_MS, 48)[0].startMs).toBe(Date.parse("2027-10-17T10:00:00-07:00"));
});

test("an upcoming hour takes its probability and gust from the next row", () => {
  expect(listUpcomingHours(snapshot, NOW_MS, 1)).toMatchObject([{ tempC: 34, precipProb: 35, gustKph: 35 }]);
});

test("elapsed hours of an old snapshot are not upcoming", () => {
  expect(listUpcomingHours(snapshot, NOW_MS + 6 * DAY_MS, 48)).toHaveLength(14);
});

test("daily rows start today", () => {
  expect(listDailyRows(snapshot, "2027-10-22").map(({ date }) => date)).toEqual(["2027-10-22", "2027-10-23"]);
});

test("finds a daily row by its date", () => {
  expect(findDailyRow(snapshot, "2027-10-20", "2027-10-19").date).toBe("2027-10-20");
});

test.each(["2027-10-16", "2027-10-24"])("finds no daily row for %s on 2027-10-17", (date) => {
  expect(findDailyRow(snapshot, date, "2027-10-17")).toBeNull();
});

test("omits US periods that have ended", () => {
  const endedRow = { time: "2027-10-17T01:00:00.000Z", endTime: "2027-10-17T13:00:00.000Z" };
  const currentRow = { time: "2027-10-17T13:00:00.000Z", endTime: "2027-10-18T01:00:00.000Z" };

  expect(listUsWindRows(buildSnapshot({ usWind: [endedRow, currentRow] }), NOW_MS)).toEqual([currentRow]);
});
