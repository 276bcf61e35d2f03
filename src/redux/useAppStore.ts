import { useEffect, useState } from 'react';

import { type Failure, toFailure } from '../domain/errors/AppError';
import type { ServicePlatform } from '../platform/ServicePlatform';
import type { ServiceContext } from '../services/context';
import { openServices } from '../services/openServices';
import { startPurchaseDelivery } from '../services/purchases/startPurchaseDelivery';
import { startTimestampRetries } from '../services/timestamps/startTimestampRetries';
import { api, ENTITLEMENT_TAGS, getRentalTags } from './api';
import { type AppStore, createStore } from './store';

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; failure: Failure }
  | { status: 'ready'; context: ServiceContext; store: AppStore };

/** Starts the work that runs without a screen asking for it. Returns a function that stops it. */
function startBackgroundWork(context: ServiceContext, store: AppStore): () => void {
  const stopFunctions = [
    context.changes.subscribe((change) => {
      const tags = 'rentalId' in change ? getRentalTags(change.rentalId) : ENTITLEMENT_TAGS;
      store.dispatch(api.util.invalidateTags([...tags]));
    }),
    startTimestampRetries(context),
    startPurchaseDelivery(context),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}

/** Opens the database and the services on `platform`, and creates the store that calls them. */
export function useAppStore(platform: ServicePlatform) {
  const [state, setState] = useState<LaunchState>({ status: 'loading' });

  useEffect(() => {
    if (state.status === 'loading') {
      openServices(platform).then(
        (context) => setState({ status: 'ready', context, store: createStore(context) }),
        (error: unknown) => setState({ status: 'failed', failure: toFailure(error) }),
      );
    }
    return state.status === 'ready' ? startBackgroundWork(state.context, state.store) : undefined;
  }, [platform, state]);

  return { state, retry: () => setState({ status: 'loading' }) };
}
