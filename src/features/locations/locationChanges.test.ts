import { RIVER, SAMPLE_NOW } from "@dev/sampleData";

import { applyEdit } from "./locationChanges";

const NOW_MS = Date.parse(SAMPLE_NOW);

test("applyEdit sets updatedAt when a value changes", () => {
  expect(applyEdit(RIVER, { name: "Creek" }, NOW_MS).updatedAt).toBe(SAMPLE_NOW);
});

test.each([
  { name: RIVER.name, lat: RIVER.lat },
  { preferredWinds: [], shootingHours: undefined },
])("applyEdit keeps updatedAt for the unchanged values %j", (changes) => {
  expect(applyEdit(RIVER, changes, NOW_MS).updatedAt).toBe(RIVER.updatedAt);
});
