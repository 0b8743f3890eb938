import { createContext, useMemo } from "react";

import type { Store } from "@/utils/createStore";

import { useRequiredContext } from "./useRequiredContext";
import { useServices } from "./useServices";
import { useStoreValue } from "./useStoreValue";

/** Replaces the OK button, as Undo does. */
type SnackbarButton = { label: string; onPress(): void };

export type SnackbarMessage = { text: string; button?: SnackbarButton };

type SnackbarActions = {
  showMessage(message: string, button?: SnackbarButton): void;
  /** Shows `message` to the user and logs `error`. */
  showFailure(message: string, error: unknown): void;
  dismissMessage(): void;
};

export const SnackbarContext = createContext<Store<SnackbarMessage | null> | null>(null);

export function useSnackbar(): SnackbarActions {
  const { setState } = useRequiredContext(SnackbarContext, "SnackbarContext");
  const { reportError } = useServices();
  return useMemo(
    () => ({
      showMessage: (text, button) => setState({ text, button }),
      showFailure(message, error) {
        reportError(error);
        setState({ text: message });
      },
      dismissMessage: () => setState(null),
    }),
    [setState, reportError],
  );
}

export function useSnackbarMessage(): SnackbarMessage | null {
  return useStoreValue(useRequiredContext(SnackbarContext, "SnackbarContext"), (message) => message);
}
