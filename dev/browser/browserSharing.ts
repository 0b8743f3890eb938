import type { Sharing } from "@/services/Sharing";
import { captureRef } from "react-native-view-shot";

function downloadDataUrl(dataUrl: string, fileName: string): void {
  const link = document.createElement("a");
  link.href = dataUrl;
  link.download = fileName;
  link.click();
}

/** Downloads the content that a phone passes to its share sheet. */
export const browserSharing: Sharing = {
  async shareText(text) {
    downloadDataUrl(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, "moonwake.txt");
  },
  async shareViewImage(view, fileName) {
    downloadDataUrl(await captureRef(view, { format: "png", result: "data-uri" }), fileName);
  },
};
