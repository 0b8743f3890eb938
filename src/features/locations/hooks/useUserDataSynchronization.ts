import { useEffect } from "react";

import { useServices } from "@/hooks/useServices";

import { useHasLoadFailed } from "./useHasLoadFailed";

/** Lets the screen render first, and merges consecutive changes into one call. */
export const SYNCHRONIZATION_DELAY_MS = 300;

/**
 * Keeps state outside the app in step with the user data. Calls the memoized `synchronize` shortly after the mount,
 * after each change of that function, and after each resume.
 */
export function useUserDataSynchronization(synchronize: () => void): void {
  const { lifecycle } = useServices();
  const hasLoadFailed = useHasLoadFailed();

  useEffect(() => {
    // The user data is unknown after a failed load, and the last synchronized state is still valid.
    if (hasLoadFailed) return;

    let timer = setTimeout(synchronize, SYNCHRONIZATION_DELAY_MS);
    const unsubscribe = lifecycle.subscribeToResume(() => {
      clearTimeout(timer);
      timer = setTimeout(synchronize, SYNCHRONIZATION_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [lifecycle, hasLoadFailed, synchronize]);
}
