import { screen } from "@testing-library/react-native";

import { findBestDays } from "@/features/planning/findBestDays";
import { DEFAULT_BEST_DAYS_SEARCH } from "@/features/settings/BestDaysSearch";
import { listDates } from "@/utils/calendarDate";
import { RIVER } from "@dev/sampleData";
import { openDayShare, openViewShare, shareFormat, waitForTask } from "@tests/support/sharingActions";
import { LEAP_YEAR, parseCsvRecords } from "@tests/support/sharingFixtures";
import { pressButton, pressControl } from "@tests/support/userActions";

const PRINT_DURATION_MS = 800;

async function shareCsvDates(services) {
  return parseCsvRecords((await shareFormat(services, "CSV")).text).map((record) => record.Date);
}

async function selectScope(name) {
  await pressButton(/^Dates, /);
  await pressControl("radio", new RegExp(`^${name}`));
}

function openBestDaysShare(customRange, weekendsOnly = false) {
  const bestDaysSearch = { ...DEFAULT_BEST_DAYS_SEARCH, dayCount: "custom", customRange, weekendsOnly };
  return openViewShare("Best days", { settings: { bestDaysSearch } });
}

/** Returns while `printPdf` is pending. The next `waitForTask` completes it. */
async function startPrinting() {
  const services = await openViewShare("Month");
  const { printPdf } = services.sharing;
  services.sharing.printPdf = (document) =>
    new Promise((resolve) => setTimeout(() => resolve(printPdf(document)), PRINT_DURATION_MS));
  await pressButton("Share PDF");
  await waitForTask();
  return services;
}

describe("dates", () => {
  test("Week shares its seven dates", async () => {
    const services = await openViewShare("Week");

    expect(await shareCsvDates(services)).toEqual(listDates({ startDate: "2027-10-17", endDate: "2027-10-23" }));
  });

  test("Month shares every date of the month", async () => {
    const services = await openViewShare("Month", { now: "2027-12-01T20:00:00Z" });

    expect(await shareCsvDates(services)).toEqual(listDates({ startDate: "2027-12-01", endDate: "2027-12-31" }));
  });

  test("Best days shares the results in rank order", async () => {
    const services = await openBestDaysShare({ startDate: "2027-11-01", endDate: "2027-11-30" });
    const query = { startDate: "2027-11-01", endDate: "2027-11-30", maxResultCount: 10, includesTies: true };
    const expectedDates = (await findBestDays(RIVER, query)).map(({ date }) => date);

    expect(await shareCsvDates(services)).toEqual(expectedDates);
  });

  test("renders a notice if Best days has no results", async () => {
    await openBestDaysShare({ startDate: "2027-11-01", endDate: "2027-11-03" }, true);

    expect(screen.getByText("Choose other dates.")).toBeOnTheScreen();
  });

  test("a custom range ends at the picked date", async () => {
    const services = await openDayShare();
    await selectScope("Custom");

    await pressButton(/^Last day, /);
    await pressButton("Next month");
    await pressButton(/^Sunday, November 28, 2027/);
    await waitForTask();

    expect(await shareCsvDates(services)).toEqual(listDates({ startDate: "2027-10-17", endDate: "2027-11-28" }));
  });

  test("a custom range starts as the previous scope's range, up to 366 dates", async () => {
    const services = await openBestDaysShare(LEAP_YEAR);

    await selectScope("Custom");
    await waitForTask();

    expect(await shareCsvDates(services)).toEqual(listDates(LEAP_YEAR));
  });

  test("renders an error for a reversed range", async () => {
    await openDayShare();
    await selectScope("Custom");

    await pressButton(/^First day, /);
    await pressButton(/^Wednesday, October 20, 2027/);

    expect(screen.getByText("The last day comes before the first. Pick a later last day.")).toBeOnTheScreen();
  });

  test("renders an error for 367 dates", async () => {
    await openBestDaysShare({ ...LEAP_YEAR, endDate: "2029-01-01" });

    await selectScope("Custom");

    expect(screen.getByText("That is more than 366 days. Pick a shorter range.")).toBeOnTheScreen();
  });

  test("disables the button for an invalid range", async () => {
    await openBestDaysShare({ ...LEAP_YEAR, endDate: "2029-01-01" });

    expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();
  });
});

describe("a long range", () => {
  async function startLongRange() {
    await openBestDaysShare(LEAP_YEAR);
    await selectScope("Custom");
  }

  test("renders progress", async () => {
    await startLongRange();

    expect(screen.getByRole("progressbar", { name: "Working out the times…" })).toBeOnTheScreen();
  });

  test("stops on Cancel", async () => {
    await startLongRange();

    await pressButton("Cancel");
    await waitForTask();

    expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();
  });

  test("completes on a retry after Cancel", async () => {
    await startLongRange();
    await pressButton("Cancel");

    await pressButton("Try again");
    await waitForTask();

    expect(screen.getByText("366 days on 12 Letter pages")).toBeOnTheScreen();
  });
});

describe("PDF", () => {
  test("is named after the location and the range", async () => {
    const services = await openViewShare("Month");

    expect((await shareFormat(services, "PDF")).fileName).toBe("moonwake-river-2027-10-01-to-2027-10-31.pdf");
  });

  test.each([
    ["US", 612, 792],
    ["NZ", 595, 842],
  ])("has the paper size of region %s", async (regionCode, widthPt, heightPt) => {
    const prepare = ({ localization }) => Object.assign(localization.preferences, { regionCode });
    const services = await openViewShare("Month", { prepare });

    expect(await shareFormat(services, "PDF")).toMatchObject({ widthPt, heightPt });
  });

  test("is shared when printing completes", async () => {
    const services = await startPrinting();

    await waitForTask();

    expect(services.sharing.sharedPdfs).toHaveLength(1);
  });

  test("is not shared after Cancel during printing", async () => {
    const services = await startPrinting();

    await pressButton("Cancel");
    await waitForTask();

    expect(services.sharing.sharedPdfs).toEqual([]);
  });

  test("is not shared if an option changes during printing", async () => {
    const services = await startPrinting();

    await pressControl("switch", "Include coordinates");
    await waitForTask();

    expect(services.sharing.sharedPdfs).toEqual([]);
  });

  test("renders a message if printing fails", async () => {
    const services = await openViewShare("Month");
    jest.spyOn(services.sharing, "printPdf").mockRejectedValueOnce(new Error("Rendering failed"));

    await pressButton("Share PDF");
    await waitForTask();

    expect(screen.getByText("Couldn’t share these days. Try again.")).toBeOnTheScreen();
  });
});
