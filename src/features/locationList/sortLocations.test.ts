import { sortLocations } from "./sortLocations";

test.each([
  ["numbers by value", ["Stand 10", "Stand 2", "Stand 001"], ["Stand 001", "Stand 2", "Stand 10"]],
  ["without regard to case", ["Oak", "bend"], ["bend", "Oak"]],
  ["without regard to diacritics", ["Ford", "Étang", "Dam"], ["Dam", "Étang", "Ford"]],
])("the name order sorts %s", (_description, names, expectedNames) => {
  const locations = names.map((name) => ({ name }));

  expect(sortLocations(locations, "name", null).map(({ name }) => name)).toEqual(expectedNames);
});
