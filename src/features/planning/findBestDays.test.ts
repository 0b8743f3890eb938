import { getWeekday } from "@/utils/calendarDate";
import { APIA, RIVER } from "@dev/sampleData";

import { findBestDays, rankBestDays } from "./findBestDays";
import { getSunOverlapMinutes } from "./getSunOverlapMinutes";

const LEAP_YEAR_QUERY = { startDate: "2028-01-01", endDate: "2028-12-31", weekendsOnly: false, maxResultCount: 366 };

const getScore = (day) => 1000 * day.index + getSunOverlapMinutes(day);

async function findDates(queryOverrides, location = RIVER) {
  const days = await findBestDays(location, { ...LEAP_YEAR_QUERY, ...queryOverrides });
  return days.map(({ date }) => date);
}

test("ranks by index, then by sun overlap minutes, then by date", async () => {
  const days = await findBestDays(RIVER, LEAP_YEAR_QUERY);

  const sortKeys = days.map((day) => `${5 - day.index} ${999 - getSunOverlapMinutes(day)} ${day.date}`);
  expect(sortKeys).toHaveLength(366);
  expect(sortKeys).toEqual([...sortKeys].sort());
});

test("returns the first maxResultCount days of the full ranking", async () => {
  const expected = (await findDates({})).slice(0, 10);

  expect(await findDates({ maxResultCount: 10 })).toEqual(expected);
});

test("includesTies adds every day that has the score of the last result", async () => {
  const days = await findBestDays(RIVER, LEAP_YEAR_QUERY);
  const expectedDates = days.filter((day) => getScore(day) >= getScore(days[9])).map(({ date }) => date);

  expect(expectedDates.length).toBeGreaterThan(10);
  expect(await findDates({ maxResultCount: 10, includesTies: true })).toEqual(expectedDates);
});

test("the rank of a day is one more than the count of days with a higher score", async () => {
  const days = await findBestDays(RIVER, { ...LEAP_YEAR_QUERY, maxResultCount: 60 });
  const expectedRanks = days.map((day) => 1 + days.filter((other) => getScore(other) > getScore(day)).length);

  expect(rankBestDays(days).map(({ rank }) => rank)).toEqual(expectedRanks);
});

test("a day is tied only if another has its score", async () => {
  const days = await findBestDays(RIVER, LEAP_YEAR_QUERY);

  expect(rankBestDays([days[0], days[1], days[365]]).map(({ isTied }) => isTied)).toEqual([true, true, false]);
});

test("returns only Saturdays and Sundays when weekendsOnly is set", async () => {
  const dates = await findDates({ weekendsOnly: true });

  expect(new Set(dates.map(getWeekday))).toEqual(new Set([0, 6]));
});

test.each(["1900-01-01", "2100-12-31"])("searches the single date %s", async (date) => {
  expect(await findDates({ startDate: date, endDate: date })).toEqual([date]);
});

test("omits a date that the zone skipped", async () => {
  expect(await findDates({ startDate: "2011-12-30", endDate: "2011-12-31" }, APIA)).toEqual(["2011-12-31"]);
});

test.each([
  [{ endDate: "2027-12-31" }, "startDate to endDate must span 1 to 366 dates, received 2028-01-01 to 2027-12-31"],
  [{ endDate: "2029-01-01" }, "startDate to endDate must span 1 to 366 dates, received 2028-01-01 to 2029-01-01"],
  [{ maxResultCount: -1 }, "maxResultCount must be a non-negative integer, received -1"],
])("rejects %j", async (queryOverrides, expectedMessage) => {
  await expect(findDates(queryOverrides)).rejects.toThrow(expectedMessage);
});

test("lets a timer run before the search completes", async () => {
  const timerResult = new Promise((resolve) => setTimeout(resolve, 0, "timer"));

  expect(await Promise.race([findDates({}), timerResult])).toBe("timer");
});

test("stops at the next batch when signal is aborted", async () => {
  const controller = new AbortController();
  const search = findBestDays(RIVER, LEAP_YEAR_QUERY, controller.signal);

  controller.abort();

  await expect(search).rejects.toThrow("signal aborted the search at 2028-02-01");
});
