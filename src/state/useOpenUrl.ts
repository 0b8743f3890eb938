import { useServices } from "@/services/ServicesContext";

import { useSnackbar } from "./SnackbarProvider";

/** Returns a function that opens `url` in the browser, and tells the user if it cannot. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  const { showFailure } = useSnackbar();
  return (url) => {
    links.openUrl(url).catch((error: unknown) => showFailure("Couldn’t open the link.", error));
  };
}
