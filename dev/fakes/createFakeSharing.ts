import type { View } from "react-native";

import type { PrintDocument, Sharing } from "@/services/Sharing";

export type FakeSharing = Sharing & {
  sharedTexts: string[];
  sharedImages: { view: View; fileName: string }[];
  sharedPdfs: (PrintDocument & { fileName: string })[];
};

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedImages: [],
    sharedPdfs: [],
    async shareText(text) {
      sharing.sharedTexts.push(text);
    },
    async shareViewImage(view, fileName) {
      sharing.sharedImages.push({ view, fileName });
    },
    async printPdf(document) {
      return {
        async shareFile(fileName) {
          sharing.sharedPdfs.push({ ...document, fileName });
        },
      };
    },
  };
  return sharing;
}
