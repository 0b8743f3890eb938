import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { Files } from "@/services/Files";

import { shareCachedFile } from "./shareCachedFile";

export const deviceFiles: Files = {
  async pickFile() {
    // `File.pickFileAsync` would report a failure as a cancellation. There is no type filter, because file providers
    // do not agree on a MIME type for GPX.
    const { assets } = await getDocumentAsync({ type: "*/*" });
    const asset = assets?.[0];
    if (asset === undefined) return null;
    const file = new File(asset.uri);
    return { byteCount: file.size, readText: () => file.text() };
  },
  shareTextFile: ({ fileName, mimeType, text }) =>
    shareCachedFile({ fileName, mimeType, content: text, encoding: "utf8" }),
};
