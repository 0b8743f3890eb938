import type { NavigationContainerRef } from "@react-navigation/native";
import { useEffect } from "react";

import { useActivateLocation } from "@/features/locations/hooks/useActivateLocation";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { findLocation } from "@/features/locations/LocationsState";
import { useSetSelectedDate } from "@/features/selectedDate/hooks/useSelectedDate";
import { useServices } from "@/hooks/useServices";
import type { StackParamList } from "@/screens/routes";
import { parseDayLink } from "@/utils/dayLink";

/** Opens the Day view for the link or notification that launched the app, and for each one opened while it runs. */
export function useDayLinks(navigationRef: NavigationContainerRef<StackParamList>): void {
  const { links, notifications, reportError } = useServices();
  const locationStore = useLocationStore();
  const activateLocation = useActivateLocation();
  const setSelectedDate = useSetSelectedDate();

  useEffect(() => {
    let hasOpenedLink = false;

    function openDayLink(url: string | null): void {
      const link = url === null ? null : parseDayLink(url);
      if (link === null) return;
      hasOpenedLink = true;
      const location = findLocation(locationStore.getState(), link.locationId ?? null);
      if (location !== null) activateLocation(location.id);
      setSelectedDate(location === null ? null : (link.date ?? null));
      // A navigator that is not ready yet starts on the Day tab.
      if (navigationRef.isReady()) navigationRef.navigate("Tabs", { screen: "Day" }, { pop: true });
    }

    // When a tap restores a terminated Android activity, the initial URL is that of the activity's original launch.
    function openInitialLink(url: string | null): void {
      if (!hasOpenedLink) openDayLink(url);
    }

    links.getInitialUrl().then(openInitialLink).catch(reportError);
    const unsubscribeFromUrls = links.subscribeToUrls(openDayLink);
    const unsubscribeFromTaps = notifications.subscribeToTaps(openDayLink);
    return () => {
      unsubscribeFromUrls();
      unsubscribeFromTaps();
    };
  }, [links, notifications, reportError, locationStore, activateLocation, setSelectedDate, navigationRef]);
}
