import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { deviceSharing } from "./deviceSharing";

jest.mock("expo-file-system", () => jest.requireActual("@tests/support/fakeFileSystem"));
jest.mock("expo-print", () => ({
  printToFileAsync: jest.fn(async () => ({ base64: Buffer.from("%PDF").toString("base64") })),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native", () => ({}));
jest.mock("react-native-view-shot", () => ({ captureRef: async () => Buffer.from("image").toString("base64") }));

const DOCUMENT = { html: "<p>", widthPt: 842, heightPt: 595 };

test("shareViewImage shares a PNG file named fileName", async () => {
  await deviceSharing.shareViewImage({}, "day.png");

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/day\.png$/), { mimeType: "image/png" });
});

test("shareViewImage decodes the capture", async () => {
  await deviceSharing.shareViewImage({}, "day.png");

  expect(await new File(shareAsync.mock.lastCall[0]).bytes()).toEqual(Buffer.from("image"));
});

test("printPdf passes the page size and overrides the system text size", async () => {
  await deviceSharing.printPdf(DOCUMENT);

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ html: "<p>", width: 842, height: 595, textZoom: 100 });
});

test("shareFile shares a PDF named fileName from a directory that the cache clean-up covers", async () => {
  const pdf = await deviceSharing.printPdf(DOCUMENT);

  await pdf.shareFile("season.pdf");

  const expectedUri = expect.stringMatching(/\/moonwake-\d+\/season\.pdf$/);
  expect(shareAsync).toHaveBeenLastCalledWith(expectedUri, { mimeType: "application/pdf" });
});

test("shareFile decodes the printed content", async () => {
  const pdf = await deviceSharing.printPdf(DOCUMENT);

  await pdf.shareFile("season.pdf");

  expect(await new File(shareAsync.mock.lastCall[0]).bytes()).toEqual(Buffer.from("%PDF"));
});

test("printPdf rejects if the result has no content", async () => {
  printToFileAsync.mockResolvedValueOnce({ base64: null });

  await expect(deviceSharing.printPdf(DOCUMENT)).rejects.toThrow("no base64 content");
});
