import { screen } from "@testing-library/react-native";

import { CONTROL_MAX_FONT_SCALE } from "@/theme/metrics";
import { enterFields, launchEditor, readStoredLocations } from "@tests/support/locationActions";
import { enterText, pressButton, pressControl } from "@tests/support/userActions";

const UNSIGNED_FIELDS = { Name: "Lake Fork", Latitude: "32.81", Longitude: "95.55" };

describe("saving 32.81, 95.55 on a device in Chicago", () => {
  let services;

  beforeEach(async () => {
    services = await launchEditor();
    await enterFields(UNSIGNED_FIELDS);
    await pressButton("Save");
  });

  test("opens the hemisphere dialog", () => {
    expect(screen.getByRole("heading", { name: "East or west?" })).toBeOnTheScreen();
  });

  test.each([
    [/^West, /, -95.55],
    [/^East, /, 95.55],
  ])("choosing %s stores the longitude %d", async (name, lon) => {
    await pressButton(name);

    expect(await readStoredLocations(services)).toMatchObject([{ lat: 32.81, lon }]);
  });

  test.each(["East", "32.8100° N, 95.5500° E"])("limits the font scale of the answer text %s", (text) => {
    expect(screen.getByText(text)).toHaveProp("maxFontSizeMultiplier", CONTROL_MAX_FONT_SCALE);
  });

  test("Cancel stores nothing", async () => {
    await pressButton("Cancel");

    expect(await readStoredLocations(services)).toEqual([]);
  });
});

test("48.85, 2.35 is stored without the dialog", async () => {
  const services = await launchEditor();

  await enterFields({ Name: "Seine", Latitude: "48.85", Longitude: "2.35" });
  await pressButton("Save");

  expect(await readStoredLocations(services)).toMatchObject([{ lon: 2.35 }]);
});

test("a longitude whose East toggle was pressed is stored without the dialog", async () => {
  const services = await launchEditor();
  await enterFields(UNSIGNED_FIELDS);

  await pressControl("radio", "East");
  await pressButton("Save");

  expect(await readStoredLocations(services)).toMatchObject([{ lon: 95.55 }]);
});

test("the dialog offers both axes on a device in Buenos Aires", async () => {
  const services = await launchEditor({
    prepare: ({ localization }) => (localization.timeZone = "America/Argentina/Buenos_Aires"),
  });
  await enterFields({ Name: "Limay", Latitude: "41.05", Longitude: "71.15" });
  await pressButton("Save");

  await pressButton(/^South and West, /);

  expect(await readStoredLocations(services)).toMatchObject([{ lat: -41.05, lon: -71.15 }]);
});

test("West stays selected after a minus is typed and deleted", async () => {
  await launchEditor();
  await pressControl("radio", "West");

  await enterText("Longitude", "-89.5");
  await enterText("Longitude", "89.5");

  expect(screen.getByRole("radio", { name: "West" })).toBeChecked();
});
