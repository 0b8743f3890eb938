import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Files } from "@/services/Files";

export const deviceFiles: Files = {
  async pickFile() {
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    return file && { byteCount: file.size, readText: () => file.text() };
  },
  async shareTextFile({ fileName, mimeType, text }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
