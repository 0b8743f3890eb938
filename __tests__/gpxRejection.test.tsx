import { screen } from "@testing-library/react-native";

import { RIVER } from "@dev/sampleData";
import { buildNumberedWaypointsXml, buildTrackXml, MIXED_GPX, wrapInGpx } from "@dev/sampleGpx";
import { chooseFile, launchTransferScreen } from "@tests/support/gpxActions";
import { launchApp } from "@tests/support/launchApp";
import { pressButton } from "@tests/support/userActions";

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
    services.files.pickedFile = { byteCount: 100, readBytes: () => Promise.reject(new Error("Invalid encoding")) };

    await pressButton("Choose GPX file");

    expect(screen.getByText(/export it as UTF-8/)).toBeOnTheScreen();
  });

  test("rejects a file over 10 MB without reading it", async () => {
    const services = await launchTransferScreen();
    services.files.pickedFile = { byteCount: 11_000_000, readBytes: jest.fn() };

    await pressButton("Choose GPX file");

    expect(screen.getByText("That file is over 10 MB")).toBeOnTheScreen();
    expect(services.files.pickedFile.readBytes).not.toHaveBeenCalled();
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
