import { createContext, useMemo } from "react";

import type { Store } from "@/utils/createStore";

import { useRequiredContext } from "./useRequiredContext";
import { useServices } from "./useServices";
import { useStoreValue } from "./useStoreValue";

type SnackbarActions = {
  showMessage(message: string): void;
  /** Shows `message` to the user and logs `error`. */
  showFailure(message: string, error: unknown): void;
  dismissMessage(): void;
};

export const SnackbarContext = createContext<Store<string | null> | null>(null);

export function useSnackbar(): SnackbarActions {
  const { setState } = useRequiredContext(SnackbarContext, "SnackbarContext");
  const { reportError } = useServices();
  return useMemo(
    () => ({
      showMessage: setState,
      showFailure(message, error) {
        reportError(error);
        setState(message);
      },
      dismissMessage: () => setState(null),
    }),
    [setState, reportError],
  );
}

export function useSnackbarMessage(): string | null {
  return useStoreValue(useRequiredContext(SnackbarContext, "SnackbarContext"), (message) => message);
}
