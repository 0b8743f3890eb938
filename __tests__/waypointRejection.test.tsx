import { screen } from "@testing-library/react-native";

import { RIVER } from "@dev/sampleData";
import { buildTrackXml, MIXED_GPX, wrapInGpx } from "@dev/sampleGpx";
import { launchApp } from "@tests/support/launchApp";
import { pressButton } from "@tests/support/userActions";
import { chooseFile, launchTransferScreen } from "@tests/support/waypointActions";

describe("after a failed read of the locations", () => {
  async function launchWithFailedRead() {
    const services = await launchApp({ locations: [RIVER], prepare: ({ storage }) => (storage.failsReads = true) });
    services.storage.failsReads = false;
    await pressButton(/^Import/);
    return services;
  }

  test("shows the failure instead of import and export", async () => {
    await launchWithFailedRead();

    expect(screen.getByText(/^Couldn’t open your/)).toBeOnTheScreen();
    expect(screen.queryByText(/Choose file|Take your spots/)).toBeNull();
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
    ["That file is empty", ""],
    ["That isn’t a GPX, KML, KMZ or CSV file", "<html></html>"],
    ["That file has only tracks or routes", wrapInGpx(buildTrackXml(5))],
    ["That file is damaged or cut short", MIXED_GPX.slice(0, -10)],
    ["That file’s text encoding can’t be read", Buffer.from(MIXED_GPX.replace("River", "Lago Espolón"), "latin1")],
    ["That file has a stray quotation mark in row 2", `name,lat,lon\n"Pond,1,2`],
    ["Can’t tell which columns hold the position", "Pond,1,2"],
  ])("shows %s", async (expectedText, fileText) => {
    await chooseFile(await launchTransferScreen(), fileText);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("reports the parser's error for a damaged file", async () => {
    const services = await launchTransferScreen();

    await chooseFile(services, MIXED_GPX.replace("</name>", ""));

    expect(services.reportError).toHaveBeenCalledWith(expect.any(Error));
  });

  test("shows a failure of the read", async () => {
    const services = await launchTransferScreen();
    services.files.pickedFile = { byteCount: 100, readBytes: () => Promise.reject(new Error("Read failed")) };

    await pressButton("Choose file");

    expect(screen.getByText("Couldn’t open that file")).toBeOnTheScreen();
  });

  test("rejects a file over 50 MB without reading it", async () => {
    const services = await launchTransferScreen();
    services.files.pickedFile = { byteCount: 53_000_000, readBytes: jest.fn() };

    await pressButton("Choose file");

    expect(screen.getByText("That file is over 50 MB")).toBeOnTheScreen();
    expect(services.files.pickedFile.readBytes).not.toHaveBeenCalled();
  });

  test("shows a failure of the picker", async () => {
    const services = await launchTransferScreen();
    jest.spyOn(services.files, "pickFile").mockRejectedValue(new Error("Picker failed"));

    await pressButton("Choose file");

    expect(screen.getByText("Couldn’t open that file")).toBeOnTheScreen();
  });

  test("shows no failure when the picker is canceled", async () => {
    await launchTransferScreen();

    await pressButton("Choose file");

    expect(screen.queryByText("Couldn’t open that file")).toBeNull();
    expect(screen.getByRole("button", { name: "Choose file" })).toBeEnabled();
  });
});
