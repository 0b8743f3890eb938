import type { Units } from "@/utils/formatUnits";

import { useSetting } from "./SettingsProvider";

export function useUnits(): Units {
  return {
    tempUnit: useSetting("tempUnit"),
    windUnit: useSetting("windUnit"),
    pressureUnit: useSetting("pressureUnit"),
  };
}
