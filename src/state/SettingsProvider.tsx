import { createContext, type PropsWithChildren, type ReactElement, useCallback, useMemo, useState } from "react";

import { useRequiredContext } from "@/components/useRequiredContext";
import { createSettingsStore, type SettingsStore } from "@/features/settings/createSettingsStore";
import type { Settings } from "@/features/settings/Settings";
import { useServices } from "@/services/ServicesContext";
import type { TimeFormat } from "@/utils/formatTime";

import { useSnackbar } from "./SnackbarProvider";
import { useInitialLoad } from "./useInitialLoad";
import { useStoreValue } from "./useStoreValue";

const SettingsContext = createContext<SettingsStore | null>(null);

/** Renders `children` once the stored settings have been read. */
export function SettingsProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [store] = useState(() => createSettingsStore(services));
  const isLoaded = useInitialLoad(store);
  return <SettingsContext value={store}>{isLoaded && children}</SettingsContext>;
}

export function useSettingsStore(): SettingsStore {
  return useRequiredContext(SettingsContext, "SettingsProvider");
}

/** Returns one setting, so that a change to another does not re-render the caller. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStoreValue(useSettingsStore(), (settings) => settings[name]);
}

/** Returns a function that applies changes at once, and tells the user if they could not be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const store = useSettingsStore();
  const { showFailure } = useSnackbar();
  return useCallback(
    (changes) => {
      store.update(changes).catch((error: unknown) => {
        showFailure("Couldn’t save your settings. This change lasts until you close Moonwake.", error);
      });
    },
    [store, showFailure],
  );
}

export function useTimeFormat(timeZone: string): TimeFormat {
  const clockFormat = useSetting("clock");
  return useMemo(() => ({ timeZone, clockFormat }), [timeZone, clockFormat]);
}
