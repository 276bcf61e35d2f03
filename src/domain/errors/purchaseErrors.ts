export const PURCHASE_ERROR_TEXT = {
  noCredits: 'You have no credits left.',
  storeUnavailable: 'The store can’t be reached right now. Check your connection and try again.',
  purchaseNotSaved:
    'Your payment went through but couldn’t be saved on this phone. Don’t buy again: it will be added the next time you open Scuffproof.',
};
