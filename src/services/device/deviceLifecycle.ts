import { AppState } from "react-native";

import type { Lifecycle } from "@/services/Services";

export const deviceLifecycle: Lifecycle = {
  subscribeToResume(listener) {
    // iOS also returns to "active" from "inactive", as after a permission prompt.
    let isInBackground = AppState.currentState === "background";
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" && isInBackground) listener();
      if (state !== "inactive") isInBackground = state === "background";
    });
    return () => subscription.remove();
  },
};
