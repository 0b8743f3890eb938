import type { UserDataStores } from "@/features/backup/readUserData";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { useTripStore } from "@/features/log/hooks/useTrips";
import { useSettingsStore } from "@/features/settings/hooks/useSettings";

export function useUserDataStores(): UserDataStores {
  return { locationStore: useLocationStore(), settingsStore: useSettingsStore(), tripStore: useTripStore() };
}
