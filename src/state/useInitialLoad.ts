import { useEffect, useState } from "react";

import { useServices } from "@/services/ServicesContext";

/** Loads `store` once, and returns true after that load has succeeded or failed. */
export function useInitialLoad(store: { load(): Promise<void> }): boolean {
  const { reportError } = useServices();
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    store
      .load()
      .catch(reportError)
      .finally(() => setIsSettled(true));
  }, [store, reportError]);
  return isSettled;
}
