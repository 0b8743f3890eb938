import { useServices } from "./useServices";
import { useSnackbar } from "./useSnackbar";

/** Returns a function that opens the app's page in the system settings, and shows a message if that fails. */
export function useOpenSystemSettings(): () => void {
  const { links } = useServices();
  const { showFailure } = useSnackbar();
  return () => {
    links.openSettings().catch((error: unknown) => showFailure("Couldn’t open your phone’s settings.", error));
  };
}
