import type { ReactElement } from "react";

import { ConfirmDialog } from "@/components/ConfirmDialog";
import { useCurrentLocationGps } from "@/features/locations/hooks/useCurrentLocationGps";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { CURRENT_LOCATION_ID } from "@/features/locations/Location";
import { useSnackbar } from "@/hooks/useSnackbar";

type Props = { onClose(): void };

export function ForgetCurrentLocationDialog({ onClose }: Props): ReactElement {
  const { deleteLocation } = useLocationStore();
  const { stopAcquisition } = useCurrentLocationGps();
  const { showFailure } = useSnackbar();

  function forgetCurrentLocation(): void {
    onClose();
    // A fix that arrived during the deletion would store the location again.
    stopAcquisition();
    deleteLocation(CURRENT_LOCATION_ID).catch((error: unknown) =>
      showFailure("Couldn’t forget your position. Try again.", error),
    );
  }

  return (
    <ConfirmDialog
      title="Turn off Current location?"
      message="Moonwake forgets your last position and its options, and stops using GPS until you ask again. Saved places stay."
      confirmLabel="Turn off"
      onConfirm={forgetCurrentLocation}
      onCancel={onClose}
    />
  );
}
