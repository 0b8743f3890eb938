import {
  applyGpsFix,
  createLocationDraft,
  getDraftCoordinates,
  hasUnsavedChanges,
  listUnsignedAxes,
  parseLocationDraft,
  setDraftCoordinates,
  setDraftField,
  setDraftHemisphere,
} from "./locationDraft";

const ORIGINAL = { name: "River", lat: 45.123456789, lon: -122.6, source: "gps" };

function setLatitudeText(draft, text) {
  return setDraftField(draft, { axis: "lat", format: "decimal", field: "degrees", text });
}

test("a position pasted into one field sets both axes", () => {
  const draft = setLatitudeText(createLocationDraft(null), "45.5, -122.6");

  expect(getDraftCoordinates(draft)).toEqual({ lat: 45.5, lon: -122.6 });
});

test("a position pasted over a text that is one character shorter sets both axes", () => {
  const draft = setLatitudeText(setLatitudeText(createLocationDraft(null), "44.512345"), "44.5,-89.5");

  expect(getDraftCoordinates(draft)).toEqual({ lat: 44.5, lon: -89.5 });
});

test.each(["44,5", "44,51", "44,5123", "-44,5", " 44,5 ", "44 30", "44 30.5", "44.5 N", "44° 30'"])(
  "the single angle %j pasted into a field does not set the other axis",
  (text) => {
    expect(setLatitudeText(createLocationDraft(null), text).lon.degrees).toBe("");
  },
);

test("a keystroke that completes a position stays in its field", () => {
  const draft = setLatitudeText(setLatitudeText(createLocationDraft(null), "45.5, -"), "45.5, -1");

  expect(draft.lat.degrees).toBe("45.5, -1");
});

test("a renamed draft keeps the original coordinates and source", () => {
  const draft = { ...createLocationDraft(ORIGINAL), name: "Bend" };

  expect(parseLocationDraft(draft, ORIGINAL)).toEqual({ ...ORIGINAL, name: "Bend" });
});

test("a moved draft has the new coordinates and source", () => {
  const draft = setDraftCoordinates(createLocationDraft(ORIGINAL), { lat: 0, lon: -0.0000012 }, "map");

  expect(parseLocationDraft(draft, ORIGINAL)).toEqual({ name: "River", lat: 0, lon: -0.000001, source: "map" });
});

test("a draft without a name is invalid", () => {
  expect(parseLocationDraft({ ...createLocationDraft(ORIGINAL), name: " " }, ORIGINAL)).toBeNull();
});

test("a draft without coordinates is invalid", () => {
  expect(parseLocationDraft({ ...createLocationDraft(null), name: "River" }, null)).toBeNull();
});

test.each([null, ORIGINAL])("the initial draft of %j has no unsaved changes", (original) => {
  expect(hasUnsavedChanges(createLocationDraft(original), original)).toBe(false);
});

test.each([null, ORIGINAL])("invalid text in the draft of %j is an unsaved change", (original) => {
  const draft = createLocationDraft(original);

  expect(hasUnsavedChanges({ ...draft, lat: { ...draft.lat, degrees: "95" } }, original)).toBe(true);
});

test("a fix does not replace stored coordinates whose source is gps", () => {
  const draft = createLocationDraft(ORIGINAL);

  expect(applyGpsFix(draft, { lat: 10, lon: 20 })).toBe(draft);
});

test("a chosen time zone is an unsaved change", () => {
  expect(hasUnsavedChanges({ ...createLocationDraft(ORIGINAL), chosenTimeZone: "UTC" }, ORIGINAL)).toBe(true);
});

describe("listUnsignedAxes", () => {
  const storedDraft = createLocationDraft(ORIGINAL);

  test("is empty for unedited coordinates", () => {
    expect(listUnsignedAxes(storedDraft)).toEqual([]);
  });

  test.each([
    ["33.8", ["lat"]],
    ["+33.8", []],
    ["33.8 N", []],
    ["-33.8", []],
    ["33.8, 151.2", ["lat", "lon"]],
    ["33.8 N, 151.2 E", []],
  ])("after the latitude text %j is %j", (text, expectedAxes) => {
    expect(listUnsignedAxes(setLatitudeText(storedDraft, text))).toEqual(expectedAxes);
  });

  test("omits an axis that was toggled before its degrees were typed", () => {
    expect(listUnsignedAxes(setLatitudeText(setDraftHemisphere(storedDraft, "lat", "N"), "33.8"))).toEqual([]);
  });

  test("keeps an unsigned decimal after an edit of its seconds", () => {
    const edit = { axis: "lat", format: "dms", field: "seconds", text: "5" };

    expect(listUnsignedAxes(setDraftField(setLatitudeText(storedDraft, "33.8"), edit))).toEqual(["lat"]);
  });
});
