import type { Sharing } from "@/services/Sharing";

export type FakeSharing = Sharing & { sharedTexts: string[]; sharedImageCount: number };

export function createFakeSharing(): FakeSharing {
  const sharing: FakeSharing = {
    sharedTexts: [],
    sharedImageCount: 0,
    async shareText(text) {
      sharing.sharedTexts.push(text);
    },
    async shareViewImage() {
      sharing.sharedImageCount += 1;
    },
  };
  return sharing;
}
