import type { Links } from "@/services/Services";
import { createEmitter } from "@/utils/createEmitter";

export type FakeLinks = Links & {
  initialUrl: string | null;
  openedUrls: string[];
  openSettingsCount: number;
  emitUrl(url: string): void;
};

export function createFakeLinks(): FakeLinks {
  const { emit, subscribe } = createEmitter<string>();
  const links: FakeLinks = {
    initialUrl: null,
    openedUrls: [],
    openSettingsCount: 0,
    emitUrl: emit,
    subscribeToUrls: subscribe,
    getInitialUrl: async () => links.initialUrl,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async openSettings() {
      links.openSettingsCount += 1;
    },
  };
  return links;
}
