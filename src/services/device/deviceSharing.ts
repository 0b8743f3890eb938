import { getRandomValues, randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Sharing } from "@/services/Sharing";

// Hermes has no global `crypto`, and ical-generator calls `crypto.randomUUID` even for an event that has an `id`.
if (globalThis.crypto === undefined) Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareViewImage(view, fileName) {
    // The default `tmpfile` result has a random name, has no URI scheme on iOS and can be in external storage on Android.
    const base64Image = await captureRef(view, { format: "png", result: "base64" });
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(base64Image, { encoding: "base64" });
    await shareAsync(file.uri, { mimeType: "image/png" });
  },
};
