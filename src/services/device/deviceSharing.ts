import { printToFileAsync } from "expo-print";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Sharing } from "@/services/Sharing";

import { shareCachedFile } from "./shareCachedFile";

function shareBase64File(fileName: string, mimeType: string, base64: string): Promise<void> {
  return shareCachedFile({
    fileName,
    mimeType,
    writeFile: (destination) => destination.write(base64, { encoding: "base64" }),
  });
}

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareViewImage(view, fileName) {
    // The default `tmpfile` result has a random name, has no URI scheme on iOS and can be in external storage on Android.
    const base64Image = await captureRef(view, { format: "png", result: "base64" });
    await shareBase64File(fileName, "image/png", base64Image);
  },
  async printPdf({ html, widthPt, heightPt }) {
    // Without `textZoom`, Android applies the system text size, and a page would overflow. The result's `uri` has a
    // random name, in a directory that expo-file-system may not read in Expo Go.
    const { base64 } = await printToFileAsync({ html, width: widthPt, height: heightPt, textZoom: 100, base64: true });
    if (!base64) throw new Error("printToFileAsync returned no base64 content");
    return { shareFile: (fileName) => shareBase64File(fileName, "application/pdf", base64) };
  },
};
