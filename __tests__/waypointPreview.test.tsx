import { screen } from "@testing-library/react-native";

import { createNumberedLocations } from "@dev/createNumberedLocations";
import { buildNumberedWaypointsXml, MIXED_GPX, wrapInGpx } from "@dev/sampleGpx";
import { buildPlacemarkXml, LINE_PLACEMARK_XML, wrapInKml } from "@dev/sampleKml";
import { advanceTime, launchApp } from "@tests/support/launchApp";
import { enterText, pressButton, pressControl } from "@tests/support/userActions";
import { chooseFile, launchTransferScreen, readStoredFields } from "@tests/support/waypointActions";

const TWO_ROW_CSV = "name,lat,lon\nFar,48,-120\nNear,45.6,-122.6";

function getFirstRowLabel() {
  return screen.getAllByRole("checkbox")[0].props.accessibilityLabel;
}

test("does not add a deselected waypoint", async () => {
  const services = await launchTransferScreen();
  await chooseFile(services, TWO_ROW_CSV);

  await pressControl("checkbox", /^Far/);
  await pressButton("Add 1 place");

  expect(await readStoredFields(services)).toMatchObject([{ name: "River" }, { name: "Near" }]);
});

test("disables the add button after Select none", async () => {
  await chooseFile(await launchTransferScreen(), TWO_ROW_CSV);

  await pressButton("Select none");

  expect(screen.getByRole("button", { name: "Select places to add" })).toBeDisabled();
});

test("renders the count of skipped shapes", async () => {
  await chooseFile(
    await launchTransferScreen(),
    wrapInKml(buildPlacemarkXml("Pond", 1, 2) + LINE_PLACEMARK_XML.repeat(2)),
  );

  expect(screen.getByText(/2 lines or areas are skipped/)).toBeOnTheScreen();
});

describe("a list above the location limit", () => {
  async function openRegionalList() {
    await chooseFile(await launchTransferScreen(), wrapInGpx(buildNumberedWaypointsXml(1300)));
  }

  test("renders the available count", async () => {
    await openRegionalList();

    expect(screen.getByText(/^Choose up to 999/)).toBeOnTheScreen();
  });

  test("Select all selects only the filtered rows", async () => {
    await openRegionalList();

    await enterText("Filter by name", "1299");
    await pressButton("Select all");

    expect(screen.getByRole("button", { name: "Add 1 place" })).toBeEnabled();
  });

  test("disables an unselected row at the limit", async () => {
    await openRegionalList();

    await pressButton("Select first 999");
    await enterText("Filter by name", "1299");

    expect(screen.getByRole("checkbox", { name: /^Waypoint 1299/ })).toBeDisabled();
  });

  test("renders the limit if no location fits", async () => {
    await chooseFile(await launchTransferScreen(createNumberedLocations(1000)), TWO_ROW_CSV);

    expect(screen.getByText(/Delete some to make room/)).toBeOnTheScreen();
  });
});

describe("sorting by distance", () => {
  async function sortOnNewInstall(gpsBehavior) {
    const services = await launchApp({ prepare: ({ gps }) => (gps.behavior = gpsBehavior) });
    await pressButton(/^Import/);
    await chooseFile(services, TWO_ROW_CSV);
    await pressControl("radio", "Nearest");
  }

  test("measures from the active location", async () => {
    await chooseFile(await launchTransferScreen(), TWO_ROW_CSV);

    await pressControl("radio", "Nearest");

    expect(getFirstRowLabel()).toMatch(/^Near, .*, 6\.9 mi$/);
  });

  test("measures from a GPS fix on a new install", async () => {
    await sortOnNewInstall("fix");

    expect(getFirstRowLabel()).toMatch(/^Near/);
  });

  test("renders a notice if the permission is denied", async () => {
    await sortOnNewInstall("permissionDenied");

    expect(screen.getByText("Location permission is off")).toBeOnTheScreen();
  });
});

describe("unsigned longitudes", () => {
  const UNSIGNED_CSV = "name,lat,lon\nPond,45.6,122.7";

  test.each([
    [/^West/, -122.7],
    [/^East/, 122.7],
  ])("the answer %s stores %d", async (answerName, expectedLon) => {
    const services = await launchTransferScreen();
    await chooseFile(services, UNSIGNED_CSV);

    await pressButton(answerName);
    await pressButton("Add 1 place");

    expect((await readStoredFields(services))[1].lon).toBe(expectedLon);
  });

  test("Cancel opens no preview", async () => {
    await chooseFile(await launchTransferScreen(), UNSIGNED_CSV);

    await pressButton("Cancel");

    expect(screen.queryByText("Review import")).toBeNull();
  });
});

describe("a slow read", () => {
  const READ_DURATION_MS = 5000;

  async function startSlowRead() {
    const services = await launchTransferScreen();
    const bytes = Uint8Array.from(Buffer.from(MIXED_GPX));
    const readBytes = () => new Promise((resolve) => setTimeout(resolve, READ_DURATION_MS, bytes));
    services.files.pickedFile = { fileName: "waypoints.gpx", byteCount: null, readBytes };
    await pressButton("Choose file");
  }

  test("renders a progress bar", async () => {
    await startSlowRead();

    expect(screen.getByRole("progressbar", { name: "Reading waypoints…" })).toBeOnTheScreen();
  });

  test("opens no preview after Cancel", async () => {
    await startSlowRead();

    await pressButton("Cancel");
    await advanceTime(2 * READ_DURATION_MS);

    expect(screen.getByRole("button", { name: "Choose file" })).toBeOnTheScreen();
  });
});
