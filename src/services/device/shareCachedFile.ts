import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

type SharedFile = { fileName: string; mimeType: string; content: string; encoding: "utf8" | "base64" };

/** Writes the file to the cache directory and opens the system share sheet with it. */
export async function shareCachedFile({ fileName, mimeType, content, encoding }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType });
}
