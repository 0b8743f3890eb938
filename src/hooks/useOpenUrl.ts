import { useServices } from "./useServices";
import { useSnackbar } from "./useSnackbar";

/** Returns a function that opens a URL in the system browser, and shows a message if that fails. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  const { showFailure } = useSnackbar();
  return (url) => {
    links.openUrl(url).catch((error: unknown) => showFailure(`Couldn’t open ${url}`, error));
  };
}
