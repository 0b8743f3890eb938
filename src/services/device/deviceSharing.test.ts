import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { deviceSharing } from "./deviceSharing";

jest.mock("expo-file-system", () => jest.requireActual("@tests/support/fakeFileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native", () => ({}));
jest.mock("react-native-view-shot", () => ({ captureRef: async () => Buffer.from("image").toString("base64") }));

test("shareViewImage shares a PNG file named fileName", async () => {
  await deviceSharing.shareViewImage({}, "day.png");

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/day\.png$/), { mimeType: "image/png" });
});

test("shareViewImage decodes the capture", async () => {
  await deviceSharing.shareViewImage({}, "day.png");

  expect(await new File(shareAsync.mock.lastCall[0]).bytes()).toEqual(Buffer.from("image"));
});
