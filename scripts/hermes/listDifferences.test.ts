import { listDifferences } from "./listDifferences";

test("accepts a difference in the last bits", () => {
  expect(listDifferences({ heightM: 0.3 }, { heightM: 0.1 + 0.2 }, "result")).toEqual([]);
});

test("reports a timestamp that differs by 10 ms", () => {
  expect(listDifferences([{ timeMs: 1.8e12 }], [{ timeMs: 1.8e12 + 10 }], "result")).toEqual([
    "result.0.timeMs: expected 1800000000000, received 1800000000010",
  ]);
});

test("reports an additional array element", () => {
  expect(listDifferences([1], [1, 2], "result")).toEqual(["result.1: expected undefined, received 2"]);
});
