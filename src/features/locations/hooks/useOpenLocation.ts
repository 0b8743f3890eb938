import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useActivateLocation } from "./useActivateLocation";

/** Returns a function that makes a location active and switches to the Day tab. */
export function useOpenLocation(): (locationId: string) => void {
  const navigation = useNavigation();
  const activateLocation = useActivateLocation();
  return useCallback(
    (locationId) => {
      activateLocation(locationId);
      navigation.navigate("Tabs", { screen: "Day" });
    },
    [activateLocation, navigation],
  );
}
