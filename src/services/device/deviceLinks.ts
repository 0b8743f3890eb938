import { Linking } from "react-native";

import type { Links } from "@/services/Services";

export const deviceLinks: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribeToUrls(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
