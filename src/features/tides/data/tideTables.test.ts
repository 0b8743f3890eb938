import { listDateTideExtremes } from "@/features/tides/listDateTideExtremes";
import { JUNEAU } from "@dev/sampleTideLocations";

jest.mock("./stationTable.generated", () => {
  throw new Error("stationTable was evaluated");
});
jest.mock("./harmonicTable.generated", () => {
  throw new Error("harmonicTable was evaluated");
});

test("evaluates no table when tides are off", () => {
  expect(listDateTideExtremes({ ...JUNEAU, tideStationId: undefined }, "2027-10-17")).toBeNull();
});

test("evaluates the station table on first use", () => {
  expect(() => listDateTideExtremes(JUNEAU, "2027-10-17")).toThrow("stationTable was evaluated");
});
