import { type RouteProp, useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";

import { useActivateLocation } from "./useActivateLocation";

/** The params of a route from which a location can be opened. */
export type ReturnTabParams = { returnTab?: "Day" | "Week" } | undefined;

/** Returns a function that makes a location active and switches to the route's `returnTab`, or to Day. */
export function useOpenLocation(): (locationId: string) => void {
  const navigation = useNavigation();
  const { returnTab = "Day" } = useRoute<RouteProp<Record<string, ReturnTabParams>>>().params ?? {};
  const activateLocation = useActivateLocation();
  return useCallback(
    (locationId) => {
      activateLocation(locationId);
      navigation.navigate("Tabs", { screen: returnTab });
    },
    [activateLocation, navigation, returnTab],
  );
}
