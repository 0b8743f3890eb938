import { useSyncExternalStore } from "react";

import type { ReadableStore } from "@/utils/createStore";

/** Re-renders only when the selected value changes. `select` must return a primitive or an object that the state holds. */
export function useStoreValue<State, Value>(store: ReadableStore<State>, select: (state: State) => Value): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
