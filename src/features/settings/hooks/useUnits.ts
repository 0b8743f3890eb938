import type { Units } from "@/utils/formatUnits";

import { useSetting } from "./useSettings";

export function useUnits(): Units {
  return {
    tempUnit: useSetting("tempUnit"),
    windUnit: useSetting("windUnit"),
    pressureUnit: useSetting("pressureUnit"),
  };
}
