import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useLocationStore } from "@/state/LocationsProvider";
import { useSettingsStore } from "@/state/SettingsProvider";
import { useSnackbar } from "@/state/SnackbarProvider";
import { useHasLoadFailed } from "@/state/useHasLoadFailed";
import { useStoreValue } from "@/state/useStoreValue";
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
    Promise.all([settingsStore.load(), locationStore.load()]).catch((error: unknown) => {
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
