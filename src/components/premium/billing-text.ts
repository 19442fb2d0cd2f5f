export const STORE_UNAVAILABLE = 'Store unavailable, try again later.';

export const RESTORE_TEXT = {
  restored: 'Premium restored.',
  none: 'No subscription was found to restore.',
  unavailable: STORE_UNAVAILABLE,
};
