import { act, fireEvent, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { buildGpx } from "@/features/waypoints/buildGpx";
import { ANNECY, createLocation, RIVER } from "@dev/sampleData";
import { buildNumberedWaypointsXml, buildWaypointXml, MIXED_GPX, wrapInGpx } from "@dev/sampleGpx";
import { advanceTime, launchApp } from "@tests/support/launchApp";
import { pressButton, pressControl } from "@tests/support/userActions";
import { chooseFile, launchTransferScreen, readStoredFields } from "@tests/support/waypointActions";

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
    await pressButton(/^Import/);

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

  test("writes the stored zone, and not the device's zone that replaces a nautical one", async () => {
    const services = await launchTransferScreen([
      RIVER,
      createLocation({ id: "reef", lon: -126, timeZone: "Etc/GMT+8" }),
    ]);

    await pressButton("Export 2 places");

    expect(services.files.sharedFiles[0].text).toContain("<timeZone>Etc/GMT+8</timeZone>");
  });

  test("restores a location that was exported without a zone", async () => {
    const services = await launchTransferScreen();
    await chooseFile(services, buildGpx([{ ...ANNECY, needsTimeZoneRefresh: true }]));

    await pressButton("Add 1 place");

    expect((await readStoredFields(services))[1]).toMatchObject({ name: ANNECY.name, needsTimeZoneRefresh: true });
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

    expect(screen.getByRole("button", { name: "Choose file" })).toBeOnTheScreen();
  });

  test("the iOS swipe returns to the import card", async () => {
    await chooseFile(await launchTransferScreen(), MIXED_GPX);

    fireEvent(screen.getByText("Review import"), "nativeDismissCancelled", { nativeEvent: { dismissCount: 1 } });
    await advanceTime();

    expect(screen.getByRole("button", { name: "Choose file" })).toBeOnTheScreen();
  });

  test("a day link opens the Day view", async () => {
    const services = await launchTransferScreen();
    await chooseFile(services, MIXED_GPX);

    act(() => services.links.emitUrl("moonwake://day"));
    await advanceTime();

    expect(screen.getByLabelText("Day tab")).toBeSelected();
  });
});
