import { useCallback } from "react";

import { useLocationDeletionEffect } from "@/features/locations/hooks/useLocationDeletionEffect";
import { useUserDataSynchronization } from "@/features/locations/hooks/useUserDataSynchronization";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { buildWidgetEntries } from "@/features/widget/buildWidgetEntries";
import { useServices } from "@/hooks/useServices";
import { useSnackbar } from "@/hooks/useSnackbar";

import { useWidgetLocation } from "./useWidgetLocation";

/** Keeps the widget's timeline in step with the user data. It follows the active location once its own is deleted. */
export function useWidgetEffects(): void {
  const { clock, widgetPublisher } = useServices();
  const updateSettings = useUpdateSettings();
  const { showFailure } = useSnackbar();
  const location = useWidgetLocation();
  const clockFormat = useSetting("clock");

  const publishEntries = useCallback(() => {
    const { maxEntryCount } = widgetPublisher;
    const entries = buildWidgetEntries(location, clock.getNowMs(), { clockFormat, maxEntryCount });
    widgetPublisher.publishEntries(entries).catch((error: unknown) => {
      showFailure("Couldn’t update the widget. Reopen Moonwake to try again.", error);
    });
  }, [clock, widgetPublisher, showFailure, location, clockFormat]);
  useUserDataSynchronization(publishEntries);

  useLocationDeletionEffect(({ locationId }, { widgetLocationId }) => {
    if (widgetLocationId === locationId) updateSettings({ widgetLocationId: null });
  });
}
