import { RIVER, TROMSO } from "@dev/sampleData";

import { computeSolunarDay } from "./computeSolunarDay";
import { findCurrentOrNextPeriod, listClippedPeriods, listPeriods } from "./periods";

test("listClippedPeriods starts a period from the previous date at midnight", () => {
  const [period] = listClippedPeriods(computeSolunarDay(RIVER, "2027-10-23"), RIVER.timeZone);

  expect(period).toMatchObject({ kind: "minor", startMs: Date.parse("2027-10-23T00:00-07:00") });
});

test("listClippedPeriods omits a period that has less than a minute on the date", () => {
  const day = computeSolunarDay(RIVER, "2027-08-14");

  expect(listClippedPeriods(day, RIVER.timeZone)).toHaveLength(listPeriods(day).length - 1);
});

test("findCurrentOrNextPeriod returns the major while an earlier minor is also in progress", () => {
  expect(findCurrentOrNextPeriod(TROMSO, Date.parse("2027-01-09T12:45+01:00")).kind).toBe("major");
});
