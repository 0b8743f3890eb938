import { createContext, useCallback, useMemo } from "react";

import type { SettingsStore } from "@/features/settings/createSettingsStore";
import type { Settings } from "@/features/settings/Settings";
import { useRequiredContext } from "@/hooks/useRequiredContext";
import { useSnackbar } from "@/hooks/useSnackbar";
import { useStoreValue } from "@/hooks/useStoreValue";
import type { TimeFormat } from "@/utils/formatTime";

export const SettingsContext = createContext<SettingsStore | null>(null);

export function useSettingsStore(): SettingsStore {
  return useRequiredContext(SettingsContext, "SettingsContext");
}

/** Returns one setting, so that a change to another does not re-render the caller. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStoreValue(useSettingsStore(), (settings) => settings[name]);
}

/** Returns a function that applies changes at once, and shows a message if they could not be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const store = useSettingsStore();
  const { showFailure } = useSnackbar();
  return useCallback(
    (changes) => {
      store.updateSettings(changes).catch((error: unknown) => {
        showFailure("Couldn’t save your settings. Moonwake tries again at your next change.", error);
      });
    },
    [store, showFailure],
  );
}

export function useTimeFormat(timeZone: string): TimeFormat {
  const clockFormat = useSetting("clock");
  return useMemo(() => ({ timeZone, clockFormat }), [timeZone, clockFormat]);
}
