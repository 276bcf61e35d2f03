import { useSyncExternalStore } from 'react';

import { EMPTY_STORE_ACCOUNT } from '../../test/fakes/fakeBilling';
import { DEFAULT_CONDITIONS } from '../shared/conditions';
import type { DisplayName } from '../shared/displays';
import { createObservableState, type ObservableState } from '../shared/observableState';
import type { RecordedShare } from '../shared/previewProtocol';

/** State in localStorage: it survives a reload, and the shell and the app's frame share it. */
function createStoredState<State extends object>(
  name: string,
  defaults: State,
): ObservableState<State> {
  const key = `scuffproof.${name}`;
  const readState = (): State => ({
    ...defaults,
    ...JSON.parse(localStorage.getItem(key) ?? '{}'),
  });
  const state = createObservableState(readState());
  window.addEventListener('storage', (event) => {
    if (event.key === key) {
      state.update(readState());
    }
  });
  return {
    ...state,
    update(changes) {
      localStorage.setItem(key, JSON.stringify({ ...state.get(), ...changes }));
      state.update(changes);
    },
  };
}

export interface Appearance {
  display: DisplayName;
  colorScheme: 'light' | 'dark';
}

export const conditions = createStoredState('conditions', DEFAULT_CONDITIONS);
export const storeAccount = createStoredState('storeAccount', EMPTY_STORE_ACCOUNT);
export const lastShare = createStoredState<{ share: RecordedShare | null }>('lastShare', {
  share: null,
});
export const appearance = createStoredState<Appearance>('appearance', {
  display: 'phone',
  colorScheme: 'light',
});

export function useObservableState<State>(state: ObservableState<State>): State {
  return useSyncExternalStore(state.subscribe, state.get);
}
