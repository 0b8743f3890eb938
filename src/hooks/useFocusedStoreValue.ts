import { useIsFocused } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";

import type { ReadableStore } from "@/utils/createStore";

/** Like `useStoreValue`, but a screen without focus is not re-rendered; it reads the value when it regains focus. */
export function useFocusedStoreValue<State, Value>(
  store: ReadableStore<State>,
  select: (state: State) => Value,
): Value {
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) =>
      store.subscribe(() => {
        if (isFocused) listener();
      }),
    [store, isFocused],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
