import { filterByName } from "./filterByName";

const LOCATIONS = [{ name: "Río Grande" }, { name: "Miller’s Pond (north)" }, { name: "Озеро" }];

test.each([
  ["rio", ["Río Grande"]],
  [" pond  miller's ", ["Miller’s Pond (north)"]],
  ["(", ["Miller’s Pond (north)"]],
  ["озе", ["Озеро"]],
  ["lake", []],
])("the query %j matches %j", (query, expectedNames) => {
  expect(filterByName(LOCATIONS, query).map(({ name }) => name)).toEqual(expectedNames);
});

test("a blank query matches every location", () => {
  expect(filterByName(LOCATIONS, " ")).toBe(LOCATIONS);
});
