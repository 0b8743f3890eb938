import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { readLocations } from "@/features/locations/locationStorage";

import { ANNECY, createLocation, RIVER } from "../dev/sampleData";
import { buildNumberedWaypointsXml, buildTrackXml, buildWaypointXml, MIXED_GPX, wrapInGpx } from "../dev/sampleGpx";
import { advanceTime, launchApp } from "./support/launchApp";
import { openTab, pressButton, pressControl } from "./support/userActions";

async function launchTransferScreen(locations = [RIVER]) {
  const services = await launchApp({ locations, prepare: (fakes) => (fakes.reportError = jest.fn()) });
  await openTab("Settings");
  await pressButton(/^Import and export places/);
  return services;
}

async function chooseFile(services, text) {
  services.files.pickedFile = { byteCount: Buffer.byteLength(text), readText: async () => text };
  await pressButton("Choose GPX file");
}

async function readStoredFields(services) {
  const { locations } = await readLocations(services.storage);
  return locations.map(({ id, createdAt, updatedAt, ...fields }) => fields);
}

describe("export", () => {
  const LOCATIONS = [
    RIVER,
    { ...RIVER, id: "river-copy" },
    { ...ANNECY, shootingHours: { minutesBeforeSunrise: 30, minutesAfterSunset: 0 }, preferredWinds: ["N", "SW"] },
    createLocation({ id: "pond", name: `Heron's <b> & "pond"; north`, source: "map" }),
  ];

  test("shares a GPX file that is named after the date", async () => {
    const services = await launchTransferScreen();

    await pressButton("Export 1 place");

    expect(services.files.sharedFiles).toMatchObject([
      { fileName: "moonwake-places-2027-10-17.gpx", mimeType: "application/gpx+xml" },
    ]);
  });

  test("restores every location on a new install", async () => {
    const oldServices = await launchTransferScreen(LOCATIONS);
    await pressButton("Export 4 places");
    screen.unmount();
    const newServices = await launchApp();
    await pressButton("Import GPX");

    await chooseFile(newServices, oldServices.files.sharedFiles[0].text);
    await pressButton("Add 4 places");

    expect(await readStoredFields(newServices)).toEqual(await readStoredFields(oldServices));
  });

  test("re-importing an export finds only duplicates", async () => {
    const services = await launchTransferScreen(LOCATIONS);
    await pressButton("Export 4 places");

    await chooseFile(services, services.files.sharedFiles[0].text);

    expect(screen.getByRole("tab", { name: "Duplicate, 4" })).toBeSelected();
    expect(screen.queryByRole("button", { name: /^Add \d/ })).toBeNull();
  });

  test("shows a failure of the share sheet", async () => {
    const services = await launchTransferScreen();
    jest.spyOn(services.files, "shareTextFile").mockRejectedValue(new Error("Write failed"));

    await pressButton("Export 1 place");

    expect(screen.getByText("Couldn’t export your places. Try again.")).toBeOnTheScreen();
  });
});

describe("import", () => {
  test.each([
    ["New, 3", `Heron's <b> & "pond"; north`],
    ["Duplicate, 1", "River"],
    ["Invalid, 2", "Latitude or longitude is missing"],
  ])("previews the group %s", async (tabName, expectedText) => {
    await chooseFile(await launchTransferScreen(), MIXED_GPX);

    await pressControl("tab", tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("saves nothing if the preview is closed", async () => {
    const services = await launchTransferScreen();
    await chooseFile(services, MIXED_GPX);

    await pressButton("Back");

    expect(await readStoredFields(services)).toHaveLength(1);
  });

  test("lists the new locations after saving", async () => {
    await chooseFile(await launchTransferScreen(), MIXED_GPX);

    await pressButton("Add 3 places");

    expect(screen.getByText("4 saved places")).toBeOnTheScreen();
  });

  test("saves once after a double tap", async () => {
    const services = await launchTransferScreen();
    await chooseFile(services, MIXED_GPX);

    fireEvent.press(screen.getByRole("button", { name: "Add 3 places" }));
    await pressButton("Add 3 places");

    expect(await readStoredFields(services)).toHaveLength(4);
  });

  async function saveWithFailingWrite() {
    const services = await launchTransferScreen();
    await chooseFile(services, MIXED_GPX);
    services.storage.shouldFailWrite = () => true;
    await pressButton("Add 3 places");
    services.storage.shouldFailWrite = () => false;
    return services;
  }

  test("adds nothing when the write fails", async () => {
    const services = await saveWithFailingWrite();

    expect(screen.getByText(/nothing was added/)).toBeOnTheScreen();
    expect(await readStoredFields(services)).toHaveLength(1);
  });

  test("adds every location when a failed write is retried", async () => {
    const services = await saveWithFailingWrite();

    await pressButton("Add 3 places");

    expect(await readStoredFields(services)).toHaveLength(4);
  });

  test("sends no request for 100 imported locations", async () => {
    const services = await launchTransferScreen();
    await advanceTime(1000);
    const requestCount = services.weather.requests.length;
    await chooseFile(services, wrapInGpx(buildNumberedWaypointsXml(100)));

    await pressButton("Add 100 places");
    await advanceTime(1000);

    expect(services.weather.requests).toHaveLength(requestCount);
  });

  test("looks up the zone when an imported location is first opened", async () => {
    const services = await launchTransferScreen();
    await chooseFile(services, wrapInGpx(buildWaypointXml("Lake", ANNECY.lat, ANNECY.lon)));
    await pressButton("Add 1 place");

    await pressButton(/^Lake/);
    await advanceTime(1000);

    expect((await readStoredFields(services))[1]).toMatchObject({
      timeZone: "Europe/Paris",
      needsTimeZoneRefresh: false,
    });
  });
});

describe("leaving the preview", () => {
  afterEach(() => jest.restoreAllMocks());

  test("Android Back returns to the import card", async () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");
    await chooseFile(await launchTransferScreen(), MIXED_GPX);

    act(() => addListener.mock.calls.forEach(([, listener]) => listener()));
    await advanceTime();

    expect(screen.getByRole("button", { name: "Choose GPX file" })).toBeOnTheScreen();
  });

  test("the iOS swipe returns to the import card", async () => {
    await chooseFile(await launchTransferScreen(), MIXED_GPX);

    fireEvent(screen.getByText("Review import"), "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
    await advanceTime();

    expect(screen.getByRole("button", { name: "Choose GPX file" })).toBeOnTheScreen();
  });

  test("a day link opens the Day view", async () => {
    const services = await launchTransferScreen();
    await chooseFile(services, MIXED_GPX);

    act(() => services.links.emitUrl("moonwake://day"));
    await advanceTime();

    expect(screen.getByLabelText("Day tab")).toBeSelected();
  });
});

describe("after a failed read of the locations", () => {
  async function launchWithFailedRead() {
    const services = await launchApp({ locations: [RIVER], prepare: ({ storage }) => (storage.failsReads = true) });
    services.storage.failsReads = false;
    await pressButton("Import GPX");
    return services;
  }

  test("shows the failure instead of import and export", async () => {
    await launchWithFailedRead();

    expect(screen.getByText(/^Couldn’t open your/)).toBeOnTheScreen();
    expect(screen.queryByText(/Choose GPX file|Keep a backup/)).toBeNull();
  });

  test("detects duplicates after Try again", async () => {
    const services = await launchWithFailedRead();

    await pressButton("Try again");
    await chooseFile(services, MIXED_GPX);

    expect(screen.getByRole("tab", { name: "Duplicate, 1" })).toBeOnTheScreen();
  });
});

describe("rejected files", () => {
  test.each([
    ["That isn’t a GPX file", "name,lat,lon"],
    ["That file has only tracks or routes", wrapInGpx(buildTrackXml(5))],
    ["That GPX file is damaged or cut short", MIXED_GPX.slice(0, -10)],
    [/1,000 new places, and you have room for 999/, wrapInGpx(buildNumberedWaypointsXml(1000))],
  ])("shows %s", async (expectedText, fileText) => {
    await chooseFile(await launchTransferScreen(), fileText);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("reports the parser's error for a damaged file", async () => {
    const services = await launchTransferScreen();

    await chooseFile(services, MIXED_GPX.slice(0, -10));

    expect(services.reportError).toHaveBeenCalledWith(expect.any(Error));
  });

  test("names the encoding when the file cannot be read as text", async () => {
    const services = await launchTransferScreen();
    services.files.pickedFile = { byteCount: 100, readText: () => Promise.reject(new Error("Invalid encoding")) };

    await pressButton("Choose GPX file");

    expect(screen.getByText(/export it as UTF-8/)).toBeOnTheScreen();
  });

  test("rejects a file over 10 MB without reading it", async () => {
    const services = await launchTransferScreen();
    services.files.pickedFile = { byteCount: 11_000_000, readText: jest.fn() };

    await pressButton("Choose GPX file");

    expect(screen.getByText("That file is over 10 MB")).toBeOnTheScreen();
    expect(services.files.pickedFile.readText).not.toHaveBeenCalled();
  });

  test("shows a failure of the picker", async () => {
    const services = await launchTransferScreen();
    jest.spyOn(services.files, "pickFile").mockRejectedValue(new Error("Picker failed"));

    await pressButton("Choose GPX file");

    expect(screen.getByText("Couldn’t open that file")).toBeOnTheScreen();
  });

  test("shows no failure when the picker is canceled", async () => {
    await launchTransferScreen();

    await pressButton("Choose GPX file");

    expect(screen.queryByText("Couldn’t open that file")).toBeNull();
    expect(screen.getByRole("button", { name: "Choose GPX file" })).toBeEnabled();
  });
});
