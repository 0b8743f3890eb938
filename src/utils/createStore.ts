export type Unsubscribe = () => void;

/** An observable value in the shape that React's `useSyncExternalStore` reads. */
export type ReadableStore<State> = {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
};

export type Store<State> = ReadableStore<State> & { setState(state: State): void };

/** Creates a store that notifies its listeners whenever `setState` receives a different value. */
export function createStore<State>(initialState: State): Store<State> {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    setState(nextState) {
      if (Object.is(nextState, state)) return;
      state = nextState;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
