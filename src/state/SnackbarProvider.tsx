import { createContext, type PropsWithChildren, type ReactElement, useMemo, useState } from "react";

import { useRequiredContext } from "@/components/useRequiredContext";
import { useServices } from "@/services/ServicesContext";
import { createStore, type Store } from "@/utils/createStore";

import { useStoreValue } from "./useStoreValue";

type SnackbarActions = {
  showMessage(message: string): void;
  /** Shows `message` to the user and logs `error`. */
  showFailure(message: string, error: unknown): void;
  dismissMessage(): void;
};

const SnackbarContext = createContext<Store<string | null> | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() => createStore<string | null>(null));
  return <SnackbarContext value={store}>{children}</SnackbarContext>;
}

export function useSnackbar(): SnackbarActions {
  const { setState } = useRequiredContext(SnackbarContext, "SnackbarProvider");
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
  return useStoreValue(useRequiredContext(SnackbarContext, "SnackbarProvider"), (message) => message);
}
