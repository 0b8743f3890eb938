import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useHasLoadFailed } from "@/features/locations/hooks/useHasLoadFailed";
import { useLocationStore } from "@/features/locations/hooks/useLocations";
import { useSettingsStore } from "@/features/settings/hooks/useSettings";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useStoreValue } from "@/hooks/useStoreValue";
import { formatCount } from "@/utils/formatCount";

/** Explains why stored locations or settings are absent. It renders nothing if everything loaded. */
export function StorageNotice(): ReactElement {
  const locationStore = useLocationStore();
  const settingsStore = useSettingsStore();
  const { showFailure } = useSnackbar();
  const hasLoadFailed = useHasLoadFailed();
  const {
    hasLoadFailed: haveLocationsFailed,
    invalidRecordCount,
    newerVersionRecordCount,
  } = useStoreValue(locationStore, (state) => state);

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
          title={haveLocationsFailed ? "Couldn’t open your saved places" : "Couldn’t open your settings"}
          message="Nothing has been deleted."
        >
          <Button variant="secondary" label="Try again" onPress={reloadUserData} />
        </Notice>
      )}
      {newerVersionRecordCount > 0 && (
        <Notice
          icon="arrow-up-circle-outline"
          title={`${formatCount(newerVersionRecordCount, "place")} saved by a newer Moonwake`}
          message="Nothing has been deleted. Update the app to see everything."
        />
      )}
      {invalidRecordCount > 0 && (
        <Notice
          isError
          icon="alert-circle-outline"
          title={`Couldn’t read ${formatCount(invalidRecordCount, "saved place")}`}
          message="The damaged data stays on this phone. Add any missing place again."
        />
      )}
    </>
  );
}
