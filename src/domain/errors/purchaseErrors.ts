export const PURCHASE_ERROR_TEXT = {
  noCredits: 'You have no credits left.',
  storeUnavailable: 'The store can’t be reached right now. Check your connection and try again.',
};
