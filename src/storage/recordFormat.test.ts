import * as v from "valibot";

import { decodeRecord, encodeRecord } from "./recordFormat";

const VERSION_3_FORMAT = {
  schema: v.object({ distanceM: v.number() }),
  firstVersion: 1,
  migrations: [({ km }) => ({ distanceKm: km }), ({ distanceKm }) => ({ distanceM: distanceKm * 1000 })],
};

test("encodeRecord writes the version that follows the last migration", () => {
  expect(encodeRecord(VERSION_3_FORMAT, { distanceM: 5 })).toBe('{"version":3,"data":{"distanceM":5}}');
});

test.each([
  [1, { km: 2 }],
  [2, { distanceKm: 2 }],
  [3, { distanceM: 2000 }],
])("decodeRecord migrates version %i to the current version", (version, data) => {
  const record = decodeRecord(VERSION_3_FORMAT, JSON.stringify({ version, data }));

  expect(record).toEqual({ status: "valid", data: { distanceM: 2000 } });
});

test("decodeRecord returns newerVersion for a version above the current one", () => {
  expect(decodeRecord(VERSION_3_FORMAT, '{"version":4,"data":{}}')).toEqual({ status: "newerVersion" });
});

test.each([
  ["truncated JSON", '{"version":3,"da'],
  ["a version below firstVersion", '{"version":0,"data":{"km":2}}'],
  ["a fractional version", '{"version":1.5,"data":{"km":2}}'],
  ["data for which a migration throws", '{"version":1,"data":null}'],
  ["data that fails the schema", '{"version":3,"data":{"distanceM":"far"}}'],
])("decodeRecord returns invalid for %s", (_description, text) => {
  expect(decodeRecord(VERSION_3_FORMAT, text)).toEqual({ status: "invalid" });
});
