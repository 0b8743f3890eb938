import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { Files } from "@/services/Files";

import { shareCachedFile } from "./shareCachedFile";

async function readAndDeleteFile(file: File): Promise<Uint8Array> {
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

export const deviceFiles: Files = {
  async pickFile() {
    // Android reads the content URI. Its picker copies to a directory that expo-file-system may not read in Expo Go.
    const isCopied = Platform.OS === "ios";
    // `File.pickFileAsync` would report a failure as a cancellation. There is no type filter, because file providers
    // do not agree on a MIME type for GPX.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: isCopied });
    const asset = assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return {
      fileName: asset.name,
      byteCount: asset.size ?? null,
      readBytes: () => (isCopied ? readAndDeleteFile(file) : file.bytes()),
    };
  },
  shareTextFile: ({ fileName, mimeType, text }) =>
    shareCachedFile({ fileName, mimeType, writeFile: (destination) => destination.write(text) }),
};
