import { createLocationDraft, hasUnsavedChanges, parseLocationDraft, setDraftCoordinates } from "./locationDraft";

const ORIGINAL = { name: "River", lat: 45.123456789, lon: -122.6, source: "gps" };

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
