import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { buildIcsText } from "@/features/sharing/buildIcsText";

import { deviceSharing } from "./deviceSharing";
import { createSharedDay, parseIcsEvents } from "../../../__tests__/support/sharingFixtures";

jest.mock("expo-crypto", () => ({ randomUUID: () => "00000000-0000-4000-8000-000000000000" }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((directory, fileName) => ({ uri: `${directory}/${fileName}`, create: jest.fn(), write: jest.fn() })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native", () => ({}));
jest.mock("react-native-view-shot", () => ({ captureRef: async () => "iVBORw0KGgo=" }));

test("shareViewImage shares the decoded capture from the cache directory", async () => {
  await deviceSharing.shareViewImage({}, "day.png");

  expect(File.mock.results[0].value.write).toHaveBeenCalledWith("iVBORw0KGgo=", { encoding: "base64" });
  expect(shareAsync).toHaveBeenCalledWith("file:///cache/day.png", { mimeType: "image/png" });
});

describe("without a global crypto, as on Hermes", () => {
  const nodeCrypto = globalThis.crypto;

  function setGlobalCrypto(value) {
    Object.defineProperty(globalThis, "crypto", { value, configurable: true, writable: true });
  }

  beforeEach(() => setGlobalCrypto(undefined));
  afterEach(() => setGlobalCrypto(nodeCrypto));

  test("buildIcsText requires the polyfill", () => {
    expect(() => buildIcsText(createSharedDay(), 0)).toThrow(/randomUUID/);
  });

  test("buildIcsText succeeds once deviceSharing has loaded", () => {
    jest.isolateModules(() => jest.requireActual("./deviceSharing"));

    expect(parseIcsEvents(buildIcsText(createSharedDay(), 0))).toHaveLength(4);
  });
});
