import { useEffect } from "react";

import { buildWidgetEntries } from "@/features/widget/buildWidgetEntries";
import { useWidgetLocation } from "@/features/widget/hooks/useWidgetLocation";
import { useServices } from "@/services/ServicesContext";
import { useSetting } from "@/state/SettingsProvider";
import { useSnackbar } from "@/state/SnackbarProvider";
import { useHasLoadFailed } from "@/state/useHasLoadFailed";

/** Lets the screen draw before the timeline is computed, and merges consecutive changes into one publication. */
const PUBLISH_DELAY_MS = 300;

/** Publishes the widget's timeline on mount, on resume, and when its location or the clock setting changes. */
export function WidgetSynchronizer(): null {
  const services = useServices();
  const { showFailure } = useSnackbar();
  const location = useWidgetLocation();
  const clockFormat = useSetting("clock");
  const hasLoadFailed = useHasLoadFailed();

  useEffect(() => {
    // The locations are unknown after a failed load, and the published timeline is still valid.
    if (hasLoadFailed) return;

    function publishEntries(): void {
      const entries = buildWidgetEntries(location, services.clock.getNowMs(), { clockFormat });
      services.widgetPublisher.publishEntries(entries).catch((error: unknown) => {
        showFailure("Couldn’t update the widget. Reopen Moonwake to try again.", error);
      });
    }

    let timer = setTimeout(publishEntries, PUBLISH_DELAY_MS);
    const unsubscribe = services.lifecycle.subscribeToResume(() => {
      clearTimeout(timer);
      timer = setTimeout(publishEntries, PUBLISH_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [services, showFailure, location, clockFormat, hasLoadFailed]);

  return null;
}
