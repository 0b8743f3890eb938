import type { View } from "react-native";

/** Both methods open the system share sheet. They also resolve if the user dismisses it. */
export type Sharing = {
  shareText(text: string): Promise<void>;
  /** Shares a PNG of `view`, which must be mounted with `collapsable={false}`. */
  shareViewImage(view: View, fileName: string): Promise<void>;
};
