import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { createEmitter } from "@/utils/createEmitter";
import { addEntry, entriesByUri, File, Paths } from "@tests/support/fakeFileSystem";

import { deviceFiles } from "./deviceFiles";
import { CLEANUP_DELAY_MS, RETENTION_MS, startCacheCleanup } from "./shareCachedFile";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => jest.requireActual("@tests/support/fakeFileSystem"));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native", () => ({ Platform: {} }));

const CONTENT = Buffer.from("<gpx/>");
const CONTENT_URI = "content://downloads/document/7";

/** Follows DocumentPickerModule.kt, which copies outside the project's cache directory, and its Swift counterpart. */
function pickFileOn(platform, size = CONTENT.length) {
  Platform.OS = platform;
  getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
    const directoryUri = `${platform === "ios" ? Paths.cache.uri : "file:///cache"}/DocumentPicker`;
    const uri = copyToCacheDirectory ? `${directoryUri}/0a1b.gpx` : CONTENT_URI;
    if (copyToCacheDirectory) addEntry(directoryUri, null);
    addEntry(uri, CONTENT);
    return { assets: [{ uri, name: "marks.gpx", size }] };
  });
  return deviceFiles.pickFile();
}

async function shareText(text) {
  await deviceFiles.shareTextFile({ fileName: "places.gpx", mimeType: "application/gpx+xml", text });
  return shareAsync.mock.lastCall[0];
}

function listFileUris() {
  return [...entriesByUri].filter(([, entry]) => entry.content !== null).map(([uri]) => uri);
}

function launchCleanup() {
  const resumeEmitter = createEmitter();
  const reportError = jest.fn();
  startCacheCleanup({ lifecycle: { subscribeToResume: resumeEmitter.subscribe }, reportError });
  jest.advanceTimersByTime(CLEANUP_DELAY_MS);

  function resumeAfter(durationMs) {
    jest.advanceTimersByTime(durationMs);
    resumeEmitter.emit(durationMs);
    jest.advanceTimersByTime(CLEANUP_DELAY_MS);
  }
  return { resumeAfter, reportError };
}

beforeEach(() => {
  jest.useFakeTimers();
  entriesByUri.clear();
});

describe("pickFile", () => {
  test.each(["ios", "android"])("returns the name and size on %s", async (platform) => {
    expect(await pickFileOn(platform)).toMatchObject({ fileName: "marks.gpx", byteCount: CONTENT.length });
  });

  test.each(["ios", "android"])("reads the bytes on %s", async (platform) => {
    const file = await pickFileOn(platform);

    expect(await file.readBytes()).toEqual(CONTENT);
  });

  test("returns a null byteCount if the provider reports no size", async () => {
    expect((await pickFileOn("android", null)).byteCount).toBeNull();
  });

  test("returns null if the picker is cancelled", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickFile()).toBeNull();
  });

  test("deletes the iOS copy after reading it", async () => {
    await (await pickFileOn("ios")).readBytes();

    expect(listFileUris()).toEqual([]);
  });

  test("neither copies nor deletes the Android document", async () => {
    await (await pickFileOn("android")).readBytes();

    expect(listFileUris()).toEqual([CONTENT_URI]);
  });
});

test("shareTextFile does not overwrite an earlier file with the same name", async () => {
  const firstUri = await shareText("first");
  jest.advanceTimersByTime(1000);

  await shareText("second");

  expect(await new File(firstUri).bytes()).toEqual(Buffer.from("first"));
});

describe("startCacheCleanup", () => {
  test("keeps a shared file during the retention time", async () => {
    const { resumeAfter } = launchCleanup();
    const uri = await shareText("<gpx/>");

    resumeAfter(RETENTION_MS / 2);

    expect(listFileUris()).toEqual([uri]);
  });

  test("deletes an expired shared file on resume", async () => {
    const { resumeAfter } = launchCleanup();
    await shareText("<gpx/>");

    resumeAfter(RETENTION_MS);

    expect(listFileUris()).toEqual([]);
  });

  test("deletes an expired iOS copy that was never read", async () => {
    const { resumeAfter } = launchCleanup();
    await pickFileOn("ios");

    resumeAfter(RETENTION_MS);

    expect(listFileUris()).toEqual([]);
  });

  test("deletes an export of release 1.0 on launch", () => {
    addEntry(`${Paths.cache.uri}/moonwake-places-2027-01-02.gpx`, CONTENT);
    jest.advanceTimersByTime(RETENTION_MS);

    launchCleanup();

    expect(listFileUris()).toEqual([]);
  });

  test("keeps the files of other libraries", () => {
    addEntry(`${Paths.cache.uri}/ExponentAsset-1.ttf`, CONTENT);

    launchCleanup().resumeAfter(RETENTION_MS);

    expect(listFileUris()).toHaveLength(1);
  });

  test("reports a failure to list the directory", () => {
    const error = new Error("List failed");
    jest.spyOn(Paths.cache, "list").mockImplementationOnce(() => {
      throw error;
    });

    expect(launchCleanup().reportError).toHaveBeenCalledWith(error);
  });
});
