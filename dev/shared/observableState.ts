import type { Unsubscribe } from '../../src/platform/device';

export interface ObservableState<State> {
  get(): State;
  update(changes: Partial<State>): void;
  subscribe(listener: (state: State, previousState: State) => void): Unsubscribe;
}

export function createObservableState<State extends object>(
  initialState: State,
): ObservableState<State> {
  const listeners = new Set<(state: State, previousState: State) => void>();
  let state = initialState;
  return {
    get: () => state,
    update(changes) {
      const previousState = state;
      const nextState = { ...state, ...changes };
      state = nextState;
      listeners.forEach((listener) => listener(nextState, previousState));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
