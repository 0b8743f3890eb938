import { captureRef } from "react-native-view-shot";

import type { Sharing } from "@/services/Sharing";

import { browserFiles } from "./browserFiles";

/** Downloads the content that a phone passes to its share sheet. */
export const browserSharing: Sharing = {
  shareText: (text) => browserFiles.shareTextFile({ fileName: "moonwake.txt", mimeType: "text/plain", text }),
  async shareViewImage(view, fileName) {
    const link = document.createElement("a");
    link.href = await captureRef(view, { format: "png", result: "data-uri" });
    link.download = fileName;
    link.click();
  },
  /** A page cannot write a PDF, so this downloads the HTML, which the browser prints to the same pages. */
  async printPdf({ html }) {
    return {
      shareFile: (fileName) =>
        browserFiles.shareTextFile({ fileName: `${fileName}.html`, mimeType: "text/html", text: html }),
    };
  },
};
