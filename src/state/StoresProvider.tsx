import { type Context, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";

import { CurrentLocationGpsContext } from "@/features/locations/hooks/useCurrentLocationGps";
import { LocationsContext } from "@/features/locations/hooks/useLocations";
import { TripsContext } from "@/features/log/hooks/useTrips";
import { RemindersContext } from "@/features/reminders/hooks/useReminders";
import { SelectedDateContext } from "@/features/selectedDate/hooks/useSelectedDate";
import { SettingsContext } from "@/features/settings/hooks/useSettings";
import { SolunarCacheContext } from "@/features/solunar/hooks/useSolunarDay";
import { WeatherContext } from "@/features/weather/hooks/useWeatherStores";
import { ClockContext } from "@/hooks/useClock";
import { useServices } from "@/hooks/useServices";
import { SnackbarContext } from "@/hooks/useSnackbar";
import { setDateOrder } from "@/utils/formatDate";

import { type AppStores, createAppStores } from "./createAppStores";
import { StoreEffects } from "./StoreEffects";

type Provider = (children: ReactNode) => ReactNode;

function createProvider<Value>(StoreContext: Context<Value | null>, value: Value): Provider {
  return function provideValue(children) {
    return <StoreContext value={value}>{children}</StoreContext>;
  };
}

function listProviders(stores: AppStores): Provider[] {
  return [
    createProvider(ClockContext, stores.clockStore),
    createProvider(SnackbarContext, stores.snackbarStore),
    createProvider(SettingsContext, stores.settingsStore),
    createProvider(LocationsContext, stores.locationStore),
    createProvider(CurrentLocationGpsContext, stores.currentLocationGps),
    createProvider(SolunarCacheContext, stores.solunarCache),
    createProvider(WeatherContext, stores.weatherStores),
    createProvider(TripsContext, stores.tripStore),
    createProvider(RemindersContext, stores.reminderScheduler),
    createProvider(SelectedDateContext, stores.selectedDateStore),
  ];
}

/** Renders nothing until the load of the user data has succeeded or failed, so the splash screen stays. */
export function StoresProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [stores] = useState(() => createAppStores(services));
  const [isLoadSettled, setIsLoadSettled] = useState(false);

  useEffect(() => {
    setDateOrder(services.localization.getPreferences().dateOrder);
    const loads = [stores.settingsStore.loadSettings(), stores.locationStore.loadLocations()];
    void Promise.all(loads.map((load) => load.catch(services.reportError))).then(() => setIsLoadSettled(true));
  }, [services, stores]);

  if (!isLoadSettled) return null;
  return listProviders(stores).reduceRight<ReactNode>(
    (content, provideValue) => provideValue(content),
    <>
      {children}
      <StoreEffects stores={stores} />
    </>,
  );
}
