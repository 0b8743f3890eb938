import { screen } from "@testing-library/react-native";

import { buildSeasonCsv } from "@/features/sharing/buildSeasonCsv";
import { FAIRBANKS } from "@dev/sampleData";
import { launchApp } from "@tests/support/launchApp";
import { createContent, parseCsvRecords, SHOOTING_HOURS, TIDAL_BLIND } from "@tests/support/sharingFixtures";

/** Returns a pattern for the Day view's text of each time and each range in `record`. */
function listTimePatterns(record) {
  return Object.entries(record)
    .filter(([heading, cell]) => /^\d\d:\d\d$/.test(cell) && !heading.endsWith(" end"))
    .map(([heading, cell]) =>
      heading.endsWith(" start") ? `^${cell}[^–]*–${record[heading.replace("start", "end")]}` : `^${cell}$`,
    )
    .map((source) => new RegExp(source));
}

test.each([
  ["the start of daylight saving time", TIDAL_BLIND, "2028-03-12"],
  ["the end of daylight saving time", TIDAL_BLIND, "2028-11-05"],
  ["a date with three majors", TIDAL_BLIND, "2028-11-16"],
  ["Fairbanks in June", { ...FAIRBANKS, shootingHours: SHOOTING_HOURS }, "2028-06-15"],
])("the Day view renders every time of the table for %s", async (_, location, date) => {
  const [record] = parseCsvRecords(buildSeasonCsv(await createContent({ location, date })));

  await launchApp({ locations: [location], now: `${date}T20:00:00Z`, settings: { clock: "24" } });

  expect.hasAssertions();
  for (const pattern of listTimePatterns(record)) expect(screen.getAllByText(pattern)[0]).toBeOnTheScreen();
});
