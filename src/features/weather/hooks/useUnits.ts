import { useSetting } from "@/state/SettingsProvider";
import type { Units } from "@/utils/formatUnits";

export function useUnits(): Units {
  return {
    tempUnit: useSetting("tempUnit"),
    windUnit: useSetting("windUnit"),
    pressureUnit: useSetting("pressureUnit"),
  };
}
