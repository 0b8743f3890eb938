import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { Sharing } from "@/services/Sharing";

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareViewImage(view) {
    await shareAsync(await captureRef(view, { format: "png" }), { mimeType: "image/png" });
  },
};
