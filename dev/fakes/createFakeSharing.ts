import type { View } from "react-native";

import type { Sharing } from "@/services/Sharing";

export type FakeSharing = Sharing & { sharedTexts: string[]; sharedImages: { view: View; fileName: string }[] };

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedImages: [],
    async shareText(text) {
      sharing.sharedTexts.push(text);
    },
    async shareViewImage(view, fileName) {
      sharing.sharedImages.push({ view, fileName });
    },
  };
  return sharing;
}
