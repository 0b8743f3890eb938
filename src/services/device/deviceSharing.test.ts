import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deviceSharing } from "./deviceSharing";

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
