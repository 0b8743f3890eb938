import { runInNewContext } from "node:vm";

import { buildCommandScript, parseMapMessage } from "./mapProtocol";

test("parses a tap message", () => {
  const message = { type: "tap", coordinates: { lat: 45.5, lon: -122.6 } };

  expect(parseMapMessage(JSON.stringify(message))).toEqual(message);
});

test.each([
  ["truncated JSON", '{"type":"ta'],
  ["a JSON null", "null"],
  ["an unknown type", '{"type":"navigate"}'],
  ["an unwrapped longitude", '{"type":"tap","coordinates":{"lat":45.5,"lon":237.4}}'],
  ["a latitude as a string", '{"type":"tap","coordinates":{"lat":"45.5","lon":0}}'],
  ["an infinite zoom", '{"type":"pan","viewport":{"center":{"lat":0,"lon":0},"zoom":1e999}}'],
])("returns null for %s", (_description, data) => {
  expect(parseMapMessage(data)).toBeNull();
});

test("a command script passes the command to the page", () => {
  const command = { type: "setPin", coordinates: { lat: 45.5, lon: -122.6 } };
  const runMapCommand = jest.fn();

  runInNewContext(buildCommandScript(command), { window: { runMapCommand } });

  expect(runMapCommand).toHaveBeenCalledWith(command);
});
