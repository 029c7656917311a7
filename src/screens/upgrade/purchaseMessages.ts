import type { PurchaseStatus } from '../../state/purchases/purchaseStatus';
import type { Tone } from '../../theme/tones';

type PurchaseMessage = { title: string; message: string; tone: Tone };

export const PURCHASE_MESSAGES: Record<Exclude<PurchaseStatus, 'owned'>, PurchaseMessage> = {
  notOwned: {
    title: 'No purchase found',
    message: 'Check that your phone is signed in to the store account that bought Pro.',
    tone: 'neutral',
  },
  pending: {
    title: 'Purchase pending',
    message: 'Pro unlocks as soon as the store confirms the payment.',
    tone: 'warning',
  },
  cancelled: { title: 'Purchase cancelled', message: 'You were not charged.', tone: 'neutral' },
  failed: {
    title: 'The purchase failed',
    message: 'Check your payment method in the store, then try again.',
    tone: 'danger',
  },
  storeUnavailable: {
    title: 'Store unavailable, try later',
    message: 'Check your connection and that you are signed in to the store.',
    tone: 'danger',
  },
  writeFailed: {
    title: 'Could not save your purchase',
    message: 'Free up storage on your phone, then tap Restore purchase.',
    tone: 'danger',
  },
};
