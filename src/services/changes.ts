import type { Unsubscribe } from '../platform/device';

/** A change that no mutation of the UI caused, such as a timestamp granted in the background. */
export type Change = { rentalId: string } | { isEntitlement: true };

export interface ChangeEmitter {
  emit(change: Change): void;
  subscribe(listener: (change: Change) => void): Unsubscribe;
}

export function createChangeEmitter(): ChangeEmitter {
  const listeners = new Set<(change: Change) => void>();
  return {
    emit: (change) => listeners.forEach((listener) => listener(change)),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
