import { createContext, useContext } from 'react';

import type { AppPlatform } from '../platform/AppPlatform';

export const PlatformContext = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform was called outside PlatformContext');
  }
  return platform;
}
