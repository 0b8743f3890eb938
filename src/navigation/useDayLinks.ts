import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { findLocation } from "@/features/locations/LocationsState";
import { useServices } from "@/services/ServicesContext";
import { useLocationStore } from "@/state/LocationsProvider";
import { useSetSelectedDate } from "@/state/SelectedDateProvider";
import { useLocationActions } from "@/state/useLocationActions";
import { parseDayLink } from "@/utils/dayLink";

import type { StackParamList } from "./routes";

/** Opens the Day view for the link that launched the app, and for each link that arrives while it runs. */
export function useDayLinks(navigationRef: NavigationContainerRef<StackParamList>): void {
  const { links, reportError } = useServices();
  const locationStore = useLocationStore();
  const { activateLocation } = useLocationActions();
  const setSelectedDate = useSetSelectedDate();

  useEffect(() => {
    function openDayLink(url: string | null): void {
      const link = url === null ? null : parseDayLink(url);
      if (link === null) return;
      const location = findLocation(locationStore.getState(), link.locationId ?? null);
      if (location !== null) activateLocation(location.id);
      setSelectedDate(location === null ? null : (link.date ?? null));
      // A navigator that is not ready yet starts on the Day tab.
      if (navigationRef.isReady()) navigationRef.navigate("Tabs", { screen: "Day" }, { pop: true });
    }

    links.getInitialUrl().then(openDayLink).catch(reportError);
    return links.subscribeToUrls(openDayLink);
  }, [links, reportError, locationStore, activateLocation, setSelectedDate, navigationRef]);
}
