import { useEffect } from "react";

import { useLocationEffects } from "@/features/locations/hooks/useLocationEffects";
import { useReminderEffects } from "@/features/reminders/hooks/useReminderEffects";
import { useSelectedDateEffects } from "@/features/selectedDate/hooks/useSelectedDate";
import { useWeatherEffects } from "@/features/weather/hooks/useWeatherEffects";
import { useWidgetEffects } from "@/features/widget/hooks/useWidgetEffects";
import { useServices } from "@/hooks/useServices";

import type { AppStores } from "./createAppStores";

/** Runs the work that belongs to no screen, from the load of the user data until the app unmounts. */
export function StoreEffects({ stores }: { stores: AppStores }): null {
  const { clockStore, locationStore, solunarCache, tripStore } = stores;
  const { reportError } = useServices();

  useEffect(() => clockStore.startUpdates(), [clockStore]);
  useEffect(() => {
    solunarCache.loadEntries().catch(reportError);
    return solunarCache.cancelPendingWrite;
  }, [solunarCache, reportError]);
  useEffect(() => locationStore.subscribe(solunarCache.dropObsoleteEntries), [locationStore, solunarCache]);
  useEffect(() => void tripStore.loadOpenTrip().catch(reportError), [tripStore, reportError]);

  useSelectedDateEffects();
  useLocationEffects();
  useWeatherEffects();
  useReminderEffects();
  useWidgetEffects();
  return null;
}
