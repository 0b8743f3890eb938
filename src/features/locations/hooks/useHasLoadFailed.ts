import { useSettingsStore } from "@/features/settings/hooks/useSettings";
import { useStoreValue } from "@/hooks/useStoreValue";

import { useLocationStore } from "./useLocations";

/** Returns true while the locations or the settings in memory are not the stored ones, because a read failed. */
export function useHasLoadFailed(): boolean {
  const haveLocationsFailed = useStoreValue(useLocationStore(), (state) => state.hasLoadFailed);
  const haveSettingsFailed = useStoreValue(useSettingsStore().loadFailureStore, (hasFailed) => hasFailed);
  return haveLocationsFailed || haveSettingsFailed;
}
