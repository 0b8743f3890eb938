import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useActivateLocation } from "@/features/locations/hooks/useActivateLocation";
import type { Location } from "@/features/locations/Location";
import type { BestWindow } from "@/features/planning/windows/BestWindow";
import { useSetSelectedDate } from "@/features/selectedDate/hooks/useSelectedDate";
import { useServices } from "@/hooks/useServices";
import { getLocalDate } from "@/utils/timeZone";

/** Returns a function that opens the Day view at `window`. A window with a conflict is not marked. */
export function useOpenWindow(): (location: Location, window: BestWindow) => void {
  const navigation = useNavigation();
  const { clock } = useServices();
  const activateLocation = useActivateLocation();
  const setSelectedDate = useSetSelectedDate();
  return useCallback(
    (location, { startMs, endMs, conflict }) => {
      // Shooting hours can extend past midnight, so this can differ from the window's `date`.
      const date = getLocalDate(startMs, location.timeZone);
      activateLocation(location.id);
      setSelectedDate(date === getLocalDate(clock.getNowMs(), location.timeZone) ? null : date);
      const params = conflict === null ? { markedWindow: { locationId: location.id, startMs, endMs } } : undefined;
      navigation.navigate("Tabs", { screen: "Day", params }, { pop: true });
    },
    [navigation, clock, activateLocation, setSelectedDate],
  );
}
