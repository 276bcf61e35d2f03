import { formatCount } from './format';
import type { Entitlement, ProductId } from './types';

export const PRODUCT_CREDITS: Record<ProductId, number> = { pack1: 1, pack3: 3, lifetime: 0 };

export function describeEntitlement({ lifetime, packCredits }: Entitlement): string {
  return lifetime ? 'Lifetime' : formatCount(packCredits, 'credit');
}
