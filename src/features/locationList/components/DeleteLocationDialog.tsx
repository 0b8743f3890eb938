import type { ReactElement } from "react";

import { ConfirmDialog } from "@/components/ConfirmDialog";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import type { Location } from "@/features/locations/Location";
import { useSnackbar } from "@/hooks/useSnackbar";

type Props = { location: Location; onClose(): void };

export function DeleteLocationDialog({ location, onClose }: Props): ReactElement {
  const { deleteLocation } = useLocationStore();
  const { showFailure } = useSnackbar();

  function confirmDeletion(): void {
    onClose();
    deleteLocation(location.id).catch((error: unknown) =>
      showFailure(`Couldn’t delete “${location.name}”. Try again.`, error),
    );
  }

  return (
    <ConfirmDialog
      title={`Delete “${location.name}”?`}
      message="This removes the place from your phone and can’t be undone."
      confirmLabel="Delete"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
