import { configureStore } from '@reduxjs/toolkit';

import type { ServiceContext } from '../services/context';
import { api } from './api';

export function createStore(context: ServiceContext) {
  return configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // These development checks walk every cached rental after each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });
}

export type AppStore = ReturnType<typeof createStore>;
