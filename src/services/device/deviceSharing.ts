import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Sharing } from "@/services/Sharing";

import { shareCachedFile } from "./shareCachedFile";

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareViewImage(view, fileName) {
    // The default `tmpfile` result has a random name, has no URI scheme on iOS and can be in external storage on Android.
    const base64Image = await captureRef(view, { format: "png", result: "base64" });
    await shareCachedFile({
      fileName,
      mimeType: "image/png",
      writeFile: (destination) => destination.write(base64Image, { encoding: "base64" }),
    });
  },
};
