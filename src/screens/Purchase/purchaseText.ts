import type { IconName, NoticeProps } from '../../components/ui';
import type { ProductId } from '../../domain/types';
import type { BuyOutcome } from '../../services/purchases/buyProduct';
import type { RestoreOutcome } from '../../services/purchases/restoreLifetime';

export const PRODUCT_TEXT: Record<ProductId, { icon: IconName; title: string; subtitle: string }> =
  {
    pack1: { icon: 'car-outline', title: 'One rental', subtitle: 'Unlimited re-exports' },
    pack3: { icon: 'albums-outline', title: 'Three rentals', subtitle: 'Credits never expire' },
    lifetime: { icon: 'infinite', title: 'Lifetime', subtitle: 'Every rental, restorable' },
  };

export const BUY_NOTICES: Record<BuyOutcome, NoticeProps> = {
  success: { tone: 'success', message: 'Purchase complete. Thank you.' },
  pending: {
    tone: 'warning',
    icon: 'time',
    message: 'Your purchase is awaiting approval. It will be added here once it goes through.',
  },
  cancelled: { tone: 'neutral', message: 'Purchase cancelled. You haven’t been charged.' },
  failed: {
    tone: 'error',
    message: 'The store couldn’t complete the purchase. Check your payment method and try again.',
  },
};

export const RESTORE_NOTICES: Record<RestoreOutcome, NoticeProps> = {
  success: { tone: 'success', message: 'Lifetime access restored.' },
  nothingToRestore: {
    tone: 'neutral',
    message: 'This store account has no lifetime access to restore. Credits can’t be restored.',
  },
  cancelled: { tone: 'neutral', message: 'Restore cancelled. Nothing has changed.' },
  failed: {
    tone: 'error',
    message: 'The store couldn’t check your purchases. Check your connection and try again.',
  },
};
