import { screen } from "@testing-library/react-native";

import { RIVER } from "@dev/sampleData";
import { getImagePreview, openDayShare, openViewShare, shareFormat } from "@tests/support/sharingActions";
import { enterText, pressButton, pressControl } from "@tests/support/userActions";

const COORDINATES_PATTERN = /45\.5|122\.6/;
const PLUS_CODE_LOCATION = { ...RIVER, name: "84QVG92X+2X" };
const UNKNOWN_ZONE_OPTIONS = {
  locations: [{ ...RIVER, needsTimeZoneRefresh: true }],
  prepare: ({ connectivity }) => connectivity.setState(false),
};

async function editName(name) {
  await pressButton(/^Name, /);
  await enterText("Name", name);
  await pressButton("Use name");
}

describe.each(["Text", "PDF", "CSV", "Calendar"])("%s", (formatLabel) => {
  test("omits the coordinates by default", async () => {
    const services = await openViewShare("Week");

    expect((await shareFormat(services, formatLabel)).text).not.toMatch(COORDINATES_PATTERN);
  });

  test("has the coordinates when the switch is on", async () => {
    const services = await openViewShare("Week");

    await pressControl("switch", "Include coordinates");

    expect((await shareFormat(services, formatLabel)).text).toMatch(COORDINATES_PATTERN);
  });

  test("has a plus code name in neither its content nor its file name", async () => {
    const services = await openViewShare("Week", { locations: [PLUS_CODE_LOCATION] });

    expect(JSON.stringify(await shareFormat(services, formatLabel))).not.toMatch(/84QVG92X/i);
  });

  test("labels the device's zone while the location's zone is unknown", async () => {
    const services = await openViewShare("Week", UNKNOWN_ZONE_OPTIONS);

    expect((await shareFormat(services, formatLabel)).text).toMatch(/CDT.* \(phone’s time zone\)/);
  });
});

describe("Image", () => {
  test("omits the coordinates by default", async () => {
    await openDayShare();

    expect(getImagePreview().queryByText(COORDINATES_PATTERN)).toBeNull();
  });

  test("has the coordinates when the switch is on", async () => {
    await openDayShare();

    await pressControl("switch", "Include coordinates");

    expect(getImagePreview().getByText(COORDINATES_PATTERN)).toBeOnTheScreen();
  });

  test("labels the device's zone while the location's zone is unknown", async () => {
    await openDayShare(UNKNOWN_ZONE_OPTIONS);

    expect(getImagePreview().getByText("Times in CDT (phone’s time zone)")).toBeOnTheScreen();
  });
});

test("the coordinates switch is off when the screen reopens", async () => {
  await openDayShare();
  await pressControl("switch", "Include coordinates");

  await pressButton("Back");
  await pressButton("Share this day");

  expect(screen.getByRole("switch", { name: "Include coordinates" })).not.toBeChecked();
});

test("keeps a name that contains two years", async () => {
  await openDayShare({ locations: [{ ...RIVER, name: "Deer lease 2026-2027" }] });

  expect(getImagePreview().getByText("Deer lease 2026-2027")).toBeOnTheScreen();
});

test("replaces a plus code name", async () => {
  await openDayShare({ locations: [PLUS_CODE_LOCATION] });

  expect(getImagePreview().getByText("My spot")).toBeOnTheScreen();
});

test("renders the reason for a replaced name", async () => {
  await openDayShare({ locations: [PLUS_CODE_LOCATION] });

  expect(screen.getByText("Sent as “My spot”, because it gives away the position.")).toBeOnTheScreen();
});

test("shares an edited name", async () => {
  const services = await openDayShare();

  await editName("  Duck camp ");

  expect((await shareFormat(services, "Text")).text).toMatch(/^Duck camp\n/);
});

test("an edited name does not rename the location", async () => {
  await openDayShare();
  await editName("Duck camp");

  await pressButton("Back");

  expect(screen.getByText("River")).toBeOnTheScreen();
});

test("rejects an empty name", async () => {
  await openDayShare();

  await editName(" ");

  expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
});
