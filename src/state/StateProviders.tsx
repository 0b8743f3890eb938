import type { PropsWithChildren, ReactElement } from "react";

import { ClockProvider } from "./ClockProvider";
import { CurrentLocationProvider } from "./CurrentLocationProvider";
import { LocationsProvider } from "./LocationsProvider";
import { RemindersProvider } from "./RemindersProvider";
import { SelectedDateProvider } from "./SelectedDateProvider";
import { SettingsProvider } from "./SettingsProvider";
import { SnackbarProvider } from "./SnackbarProvider";
import { SolunarCacheProvider } from "./SolunarCacheProvider";
import { WeatherProvider } from "./WeatherProvider";

/** Each provider can use the ones around it. Nothing renders until user data has loaded, so the splash screen stays. */
export function StateProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <ClockProvider>
      <SnackbarProvider>
        <SettingsProvider>
          <LocationsProvider>
            <CurrentLocationProvider>
              <SolunarCacheProvider>
                <WeatherProvider>
                  <RemindersProvider>
                    <SelectedDateProvider>{children}</SelectedDateProvider>
                  </RemindersProvider>
                </WeatherProvider>
              </SolunarCacheProvider>
            </CurrentLocationProvider>
          </LocationsProvider>
        </SettingsProvider>
      </SnackbarProvider>
    </ClockProvider>
  );
}
