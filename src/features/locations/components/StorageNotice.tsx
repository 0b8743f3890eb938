import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { UnreadableRecordNotices } from "@/components/UnreadableRecordNotices";
import { useHasLoadFailed } from "@/features/locations/hooks/useHasLoadFailed";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { useSettingsStore } from "@/features/settings/hooks/useSettings";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useStoreValue } from "@/hooks/useStoreValue";

/** Explains why stored locations or settings are absent. It renders nothing if everything loaded. */
export function StorageNotice(): ReactElement {
  const locationStore = useLocationStore();
  const settingsStore = useSettingsStore();
  const { showFailure } = useSnackbar();
  const hasLoadFailed = useHasLoadFailed();
  const locationsState = useStoreValue(locationStore, (state) => state);

  function reloadUserData(): void {
    Promise.all([settingsStore.loadSettings(), locationStore.loadLocations()]).catch((error: unknown) => {
      showFailure("That didn’t work. Try restarting your phone or updating Moonwake.", error);
    });
  }

  return (
    <>
      {hasLoadFailed && (
        <Notice
          isError
          icon="alert-circle-outline"
          title={locationsState.hasLoadFailed ? "Couldn’t open your saved places" : "Couldn’t open your settings"}
          message="Nothing has been deleted."
        >
          <Button variant="secondary" label="Try again" onPress={reloadUserData} />
        </Notice>
      )}
      <UnreadableRecordNotices counts={locationsState} noun="place" invalidTitleNoun="saved place" />
    </>
  );
}
