import { useActiveLocation, useLocation } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { useSetting } from "@/features/settings/hooks/useSettings";

/** Returns the location chosen for the widget, or null if the widget follows the active location. */
export function useSelectedWidgetLocation(): Location | null {
  return useLocation(useSetting("widgetLocationId"));
}

export function useWidgetLocation(): Location | null {
  const activeLocation = useActiveLocation();
  return useSelectedWidgetLocation() ?? activeLocation;
}
