import { screen } from "@testing-library/react-native";

import * as eventLoop from "@/utils/yieldToEventLoop";
import { createSampleTrips } from "@dev/createSampleTrips";
import { ANNECY } from "@dev/sampleData";
import { advanceTime } from "@tests/support/launchApp";
import { launchLog } from "@tests/support/logActions";
import { createTrip, createTrips } from "@tests/support/logFixtures";
import { pressButton, pressControl } from "@tests/support/userActions";

const TRIPS = [
  createTrip({
    entries: [
      { time: "08:30", count: 2 },
      { time: "09:00", species: "Coho" },
      { time: "09:10", species: "steel head" },
    ],
  }),
  createTrip({ id: "other", location: ANNECY }),
];

async function openAnalysis(trips) {
  await launchLog(trips);
  await advanceTime(100);
  await pressControl("tab", "What works");
  await advanceTime(100);
}

describe("What works", () => {
  test.each(["You do better in the periods", "No clear difference", "Too early to tell"])(
    "renders the verdict %j for the sample season",
    async (headline) => {
      await openAnalysis(createSampleTrips(31));

      expect(screen.getByText(headline)).toBeOnTheScreen();
    },
  );

  test("filters by location", async () => {
    await openAnalysis(TRIPS);

    await pressButton("Place: All places");
    await pressControl("radio", "River, 1 trip");

    expect(screen.getByLabelText("In a period: 4.0 an hour, from 4 in 1 h")).toBeOnTheScreen();
  });

  test("filters by species", async () => {
    await openAnalysis(TRIPS);

    await pressButton("Species: All species");
    await pressControl("radio", "Steelhead, 3 logged");

    expect(screen.getByLabelText("In a period: 1.5 an hour, from 3 in 2 h")).toBeOnTheScreen();
  });

  test("renders a hint that a species filter keeps the hours of every location", async () => {
    await openAnalysis(TRIPS);

    await pressButton("Species: All species");
    await pressControl("radio", "Coho, 1 logged");

    expect(screen.getByText(/^These hours are from all your trips/)).toBeOnTheScreen();
  });

  test("can be cancelled once it is slow", async () => {
    await launchLog(createTrips(300));
    await advanceTime(1000);
    jest
      .spyOn(eventLoop, "yieldToEventLoop")
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500)));
    await pressControl("tab", "What works");
    await advanceTime(300);

    await pressButton("Cancel");
    await advanceTime(1000);

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});

describe("the CSV export", () => {
  async function openExport() {
    const { files } = await launchLog(TRIPS);
    await pressButton("Export log");
    return files;
  }

  test("shares a file without coordinates", async () => {
    const files = await openExport();

    await pressButton("Export CSV");

    expect(files.sharedFiles).toMatchObject([
      { fileName: "moonwake-log-2027-10-17.csv", text: expect.not.stringContaining("122.6") },
    ]);
  });

  test("has coordinates on request", async () => {
    const files = await openExport();

    await pressControl("switch", "Include coordinates");
    await pressButton("Export CSV");

    expect(files.sharedFiles[0].text).toContain("River,45.5,-122.6");
  });

  test("renders a message if sharing fails", async () => {
    const files = await openExport();
    files.shareTextFile = () => Promise.reject(new Error("Fake share failed"));

    await pressButton("Export CSV");

    expect(screen.getByText(/^Couldn’t export your log/)).toBeOnTheScreen();
  });
});
