import type { View } from "react-native";

/** Both methods open the system share sheet. */
export type Sharing = {
  shareText(text: string): Promise<void>;
  shareViewImage(view: View): Promise<void>;
};
