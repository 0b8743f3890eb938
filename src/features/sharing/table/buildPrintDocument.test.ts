import { formatShootingWindow } from "@/features/hunting/formatShootingWindow";
import { computeShootingWindow } from "@/features/hunting/shootingWindow";
import { buildEventRows } from "@/features/solunar/buildEventRows";
import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { listClippedPeriods } from "@/features/solunar/periods";
import { listDateTideExtremes } from "@/features/tides/listDateTideExtremes";
import { describeTideExtreme } from "@/features/tides/tideLabels";
import { listDates } from "@/utils/calendarDate";
import { formatTimeRange } from "@/utils/formatTime";
import { FAIRBANKS, RIVER, TROMSO } from "@dev/sampleData";
import {
  BLIND,
  createContent,
  LEAP_YEAR,
  MARKUP_NAME,
  SHOOTING_HOURS,
  TIDAL_BLIND,
} from "@tests/support/sharingFixtures";

import { buildPrintDocument } from "./buildPrintDocument";

const SEASON = { startDate: "2027-10-30", endDate: "2028-01-02" };

async function buildHtml(options) {
  return buildPrintDocument(await createContent(options), "Letter").html;
}

/** Returns the inner HTML of each `tagName` element, optionally of those whose first class is `className`. */
function listElements(html, tagName, className) {
  const attributes = className === undefined ? "" : ` class="${className}`;
  const pattern = new RegExp(`<${tagName}${attributes}\\b[^>]*>(.*?)</${tagName}>`, "gs");
  return [...html.matchAll(pattern)].map((match) => match[1]);
}

function listCellLines(html, className) {
  return listElements(html, "td", className)
    .flatMap((cellHtml) => cellHtml.split("<br>"))
    .map((lineHtml) => lineHtml.replace(/<[^>]+>/g, "").trim())
    .filter((text) => text !== "" && text !== "—");
}

function listDayViewTexts(location, date, timeFormat) {
  const day = computeSolunarDay(location, date);
  const periods = listClippedPeriods(day, location.timeZone);
  const sunRows = buildEventRows("sun", location, day, timeFormat).filter(({ value }) => value !== "None");
  const formatPeriods = (kind) =>
    periods.filter((period) => period.kind === kind).map((period) => formatTimeRange(period, timeFormat));
  return {
    index: ["★".repeat(day.index)],
    major: formatPeriods("major"),
    minor: formatPeriods("minor"),
    sun: ["Sunrise", "Sunset"]
      .flatMap((label) => sunRows.filter((row) => row.label === label))
      .map(({ value }) => value),
    shooting: [formatShootingWindow(computeShootingWindow(location, date, location.shootingHours), date, timeFormat)],
    tide: (listDateTideExtremes(location, date) ?? []).map((extreme) =>
      describeTideExtreme(extreme, timeFormat, "imperial").replace(/^(.)\w+ tide (.+), (.+) ft$/, "$1$2 $3"),
    ),
  };
}

test.each([TIDAL_BLIND, { ...FAIRBANKS, shootingHours: SHOOTING_HOURS }])(
  "prints the texts of the Day view for each of 366 dates at $name",
  async (location) => {
    const timeFormat = { timeZone: location.timeZone, clockFormat: "24" };
    const expectedRows = listDates(LEAP_YEAR).map((date) => listDayViewTexts(location, date, timeFormat));
    const classNames = Object.keys(expectedRows[0]);

    const html = await buildHtml({ location, range: LEAP_YEAR, timeFormat });

    const rows = listElements(listElements(html, "tbody").join(""), "tr").map((rowHtml) =>
      Object.fromEntries(classNames.map((className) => [className, listCellLines(rowHtml, className)])),
    );
    expect(rows).toEqual(expectedRows);
  },
);

test("has a section for each month of the range", async () => {
  const titles = listElements(await buildHtml({ range: SEASON }), "h2");

  expect(titles).toEqual(["October 2027", "November 2027", "December 2027", "January 2028"]);
});

test("has one section for a week that spans two months", async () => {
  const html = await buildHtml({ range: { startDate: "2027-10-30", endDate: "2027-11-05" } });

  expect(listElements(html, "h2")).toEqual(["Oct 30 – Nov 5, 2027"]);
});

test("repeats the name, the zone and the shooting offsets in every header", async () => {
  const headers = listElements(await buildHtml({ location: BLIND, range: SEASON }), "header");

  const pattern = /River.*Times in P[DS]T \(UTC-[78]\).*30 min before sunrise to 30 min after sunset/;
  expect(headers).toEqual(Array(4).fill(expect.stringMatching(pattern)));
});

test.each([
  ["America/St_Johns", "Times in NDT (UTC-2:30)"],
  ["Asia/Kathmandu", "Times in UTC+5:45"],
])("prints the UTC offset of %s", async (timeZone, expectedText) => {
  expect(await buildHtml({ location: { ...RIVER, timeZone } })).toContain(`<p>${expectedText}</p>`);
});

test("marks the date of a clock change", async () => {
  const dateTexts = listCellLines(await buildHtml({ range: SEASON }), "date");

  expect(dateTexts.filter((text) => text.includes("†"))).toEqual(["Sun 7 †"]);
});

test("explains the mark of a clock change", async () => {
  expect(await buildHtml({ range: SEASON })).toContain("† Clocks change to PST on Sun, Nov 7.");
});

test("prints the name of a principal phase, and otherwise the illumination", async () => {
  const html = await buildHtml({ range: { startDate: "2027-10-15", endDate: "2027-10-17" } });

  expect(listCellLines(html, "moon")).toEqual(["Full", "98%", "94%"]);
});

test("prints the polar text instead of sun times", async () => {
  expect(listCellLines(await buildHtml({ location: TROMSO, date: "2027-06-21" }), "sun")).toEqual(["Sun up all day"]);
});

test("omits the columns of the features that the location lacks", async () => {
  const headings = listElements(await buildHtml(), "th");

  expect(headings).toEqual(["Date", "Stars", "Moon", "Major periods", "Minor periods", "Sunrise", "Sunset"]);
});

test("uses landscape pages for a location with tides", async () => {
  const document = buildPrintDocument(await createContent({ location: TIDAL_BLIND }), "A4");

  expect(document).toMatchObject({ widthPt: 842, heightPt: 595 });
});

test("repeats the tide disclaimer and attribution in every footer", async () => {
  const footers = listElements(await buildHtml({ location: TIDAL_BLIND, range: SEASON }), "footer");

  expect(footers).toEqual(Array(4).fill(expect.stringMatching(/Not for navigation.*Neaps tide database/)));
});

test("splits ranked rows after 31 rows, and not by month", async () => {
  const bodies = listElements(await buildHtml({ range: SEASON, isRanked: true }), "tbody");

  expect(bodies.map((bodyHtml) => listElements(bodyHtml, "tr").length)).toEqual([31, 31, 3]);
});

test.each(["h1", "title"])("escapes the name in the %s element", async (tagName) => {
  const [elementHtml] = listElements(await buildHtml({ locationName: MARKUP_NAME }), tagName);

  expect(elementHtml).toContain("=SUM(A1) &#60;b&#62;");
});
