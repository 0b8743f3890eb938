import { AppState } from "react-native";

import type { Lifecycle } from "@/services/Services";

export const deviceLifecycle: Lifecycle = {
  subscribeToResume(listener) {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") listener();
    });
    return () => subscription.remove();
  },
};
