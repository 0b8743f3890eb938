import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";

import { ANNECY, RIVER } from "@dev/sampleData";
import { advanceTime, launchApp } from "@tests/support/launchApp";
import {
  enterDms,
  enterFields,
  getDayHeader,
  launchEditor,
  readStoredLocations,
  selectMenuItem,
} from "@tests/support/locationActions";
import { enterText, openTab, pressButton, pressControl } from "@tests/support/userActions";

const RIVER_FIELDS = { Name: "River", Latitude: "45.5", Longitude: "-122.6" };

function getSaveButton() {
  return screen.getByRole("button", { name: "Save" });
}

/** Returns the `flexBasis` of `element` or of its nearest ancestor that has one. */
function findFlexBasis(element) {
  return StyleSheet.flatten(element.props.style)?.flexBasis ?? findFlexBasis(element.parent);
}

async function enterDmsLocation() {
  await enterText("Name", "Duck blind");
  await pressControl("radio", "DMS");
  await enterDms("Latitude", ["40", "26", "46", "North"]);
  await enterDms("Longitude", ["79", "58", "56", "West"]);
}

describe("manual entry", () => {
  test("acceptance check 3: DMS is stored as 40.4461 and -79.9822", async () => {
    const services = await launchEditor();

    await enterDmsLocation();
    await pressButton("Save");

    expect(await readStoredLocations(services)).toMatchObject([{ lat: 40.4461, lon: -79.9822, source: "manual" }]);
  });

  test("acceptance check 4: 61 minutes shows an error and disables Save", async () => {
    await launchEditor();
    await enterDmsLocation();

    await enterText("Latitude minutes", "61");

    expect(screen.getByRole("alert")).toHaveTextContent("Minutes must be between 0 and 59.");
    expect(getSaveButton()).toBeDisabled();
  });

  test("decimal minutes without seconds are stored to 6 decimals", async () => {
    const services = await launchEditor();
    await enterText("Name", "Reef");
    await pressControl("radio", "DMS");

    await enterDms("Latitude", ["40", "26.767", "", "North"]);
    await enterDms("Longitude", ["079", "58.933", "", "West"]);
    await pressButton("Save");

    expect(await readStoredLocations(services)).toMatchObject([{ lat: 40.446117, lon: -79.982217 }]);
  });

  test("the keyboard of the minutes field has a decimal key", async () => {
    await launchEditor();

    await pressControl("radio", "DMS");

    expect(screen.getByLabelText("Latitude minutes")).toHaveProp("keyboardType", "decimal-pad");
  });

  test("a name of 41 characters shows an error and disables Save", async () => {
    await launchEditor();

    await enterFields({ ...RIVER_FIELDS, Name: "湖".repeat(41) });

    expect(screen.getByRole("alert")).toHaveTextContent("A name can have up to 40 characters.");
    expect(getSaveButton()).toBeDisabled();
  });

  test("a typed minus selects West", async () => {
    await launchEditor();

    await enterText("Longitude", "-122.6");

    expect(screen.getByRole("radio", { name: "West" })).toBeChecked();
  });

  test("switching format and tab keeps valid and invalid text", async () => {
    await launchEditor();
    await enterFields({ Latitude: "45,123456", Longitude: "-222" });

    await pressControl("radio", "DMS");
    for (const tabName of ["GPS", "Map", "Manual"]) await pressControl("tab", tabName);
    await pressControl("radio", "Decimal");

    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("45,123456");
    expect(screen.getByLabelText("Longitude")).toHaveDisplayValue("-222");
  });

  test("Paste coordinates fills the fields from a link", async () => {
    const services = await launchEditor();
    services.clipboard.text = "https://maps.apple.com/?ll=-37.18,175.32";

    await pressButton("Paste coordinates");

    expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("37.18");
    expect(screen.getByRole("radio", { name: "South" })).toBeChecked();
  });

  describe("a rejected paste", () => {
    beforeEach(async () => {
      const services = await launchEditor();
      await enterText("Latitude", "12");
      services.clipboard.text = "-122.6, 45.5";
      await pressButton("Paste coordinates");
    });

    test("names the cause", () => {
      expect(screen.getByText(/Latitude can’t be more than 90°/)).toBeOnTheScreen();
    });

    test("keeps the fields", async () => {
      await pressButton("OK");

      expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("12");
    });
  });
});

describe("saving", () => {
  test("a double tap on Save creates one location", async () => {
    const services = await launchEditor();
    await enterFields(RIVER_FIELDS);
    const saveButton = getSaveButton();

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(await readStoredLocations(services)).toHaveLength(1);
  });

  describe("a failed write", () => {
    let services;

    beforeEach(async () => {
      services = await launchEditor();
      await enterFields(RIVER_FIELDS);
      services.storage.shouldFailWrite = () => true;
      await pressButton("Save");
    });

    test("renders an error", () => {
      expect(screen.getByRole("alert")).toHaveTextContent(/Couldn’t save this place/);
    });

    test("keeps the draft for a retry", async () => {
      services.storage.shouldFailWrite = () => false;

      await pressButton("Save");

      expect(await readStoredLocations(services)).toMatchObject([{ name: "River", lat: 45.5, lon: -122.6 }]);
    });
  });

  test("saving an edit updates the location and opens its Day view", async () => {
    const services = await launchApp({ locations: [RIVER, ANNECY] });
    await openTab("Locations");
    await selectMenuItem(ANNECY.name, "Edit");

    await enterText("Latitude", "45.9");
    await pressButton("Save");

    expect(await readStoredLocations(services)).toMatchObject([
      { id: "river" },
      { id: "annecy", lat: 45.9, lon: 6.17 },
    ]);
    expect(getDayHeader()).toHaveAccessibleName(/^Lac d’Annecy/);
  });
});

describe("Back", () => {
  test("leaves an unchanged draft without a confirmation dialog", async () => {
    await launchEditor();

    await pressButton("Back");

    expect(screen.getByText("Add a place or use GPS")).toBeOnTheScreen();
  });

  test("keeps a changed draft after Keep editing", async () => {
    await launchEditor();
    await enterText("Name", "River");

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("River");
  });

  test("leaves a changed draft after Discard", async () => {
    await launchEditor();
    await enterText("Latitude", "45");

    await pressButton("Back");
    await pressButton("Discard");

    expect(screen.getByText("Add a place or use GPS")).toBeOnTheScreen();
  });
});

describe("a link without a marker", () => {
  beforeEach(async () => {
    await launchEditor();
    await enterText("Latitude", "https://caltopo.com/map.html#ll=44.5123,-89.5456&z=15");
  });

  test("renders the view centre note", () => {
    expect(screen.getByText(/only the center of a map view/)).toBeOnTheScreen();
  });

  test("loses the note after an edit of the coordinates", async () => {
    await enterText("Latitude", "44.512");

    expect(screen.queryByText(/only the center of a map view/)).toBeNull();
  });
});

test("the row of DMS fields is wide enough for three labels at 200% text", async () => {
  const secondsLabelWidth = 75;
  const getDimensions = jest
    .spyOn(Dimensions, "get")
    .mockReturnValue({ width: 390, height: 844, scale: 3, fontScale: 2 });

  await launchEditor({ settings: { coordFormat: "dms" } });
  getDimensions.mockRestore();

  expect(findFlexBasis(screen.getByLabelText("Latitude seconds"))).toBeGreaterThan(3 * secondsLabelWidth);
});
