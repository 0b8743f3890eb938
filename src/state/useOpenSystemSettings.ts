import { useServices } from "@/services/ServicesContext";

import { useSnackbar } from "./SnackbarProvider";

/** Returns a function that opens the app's page in the system settings, and tells the user if that fails. */
export function useOpenSystemSettings(): () => void {
  const { links } = useServices();
  const { showFailure } = useSnackbar();
  return () => {
    links.openSettings().catch((error: unknown) => showFailure("Couldn’t open your phone’s settings.", error));
  };
}
