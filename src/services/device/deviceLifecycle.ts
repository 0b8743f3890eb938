import { AppState } from "react-native";

import type { Lifecycle } from "@/services/Services";

export const deviceLifecycle: Lifecycle = {
  subscribeToResume(listener) {
    // iOS also returns to "active" from "inactive", as after a permission prompt.
    let backgroundStartMs = AppState.currentState === "background" ? Date.now() : null;
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") backgroundStartMs ??= Date.now();
      if (state !== "active" || backgroundStartMs === null) return;
      listener(Date.now() - backgroundStartMs);
      backgroundStartMs = null;
    });
    return () => subscription.remove();
  },
};
