import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Files } from "@/services/Files";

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
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
