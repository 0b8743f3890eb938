import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import { useLocationActions } from "@/state/useLocationActions";

/** Returns a function that makes a location active and switches to the Day tab. */
export function useOpenLocation(): (locationId: string) => void {
  const navigation = useNavigation();
  const { activateLocation } = useLocationActions();
  return useCallback(
    (locationId) => {
      activateLocation(locationId);
      navigation.navigate("Tabs", { screen: "Day" });
    },
    [activateLocation, navigation],
  );
}
