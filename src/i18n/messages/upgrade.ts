export const upgrade = {
  badge: 'Pro',
  title: 'See where your hours\u00A0go',
  subtitle: 'One purchase. No\u00A0subscription.',
  ownedTitle: 'Pro is yours',
  ownedSubtitle: 'Thank you. Everything is unlocked.',
  coverage: 'Covers all your devices on this store account.',
  buyForPrice: 'Buy Pro · {{price}}',
  loadingPrice: 'Getting the price…',
  buying: 'Buying Pro…',
  checkAgain: 'Check again',
  restore: 'Restore purchase',
  restoring: 'Checking your purchase…',
  unlocked: 'Pro is unlocked. Thank you!',
  features: {
    insights: { title: 'Insights', description: 'Hours, overtime and earnings over time' },
    watch: { title: 'Watch', description: 'Clock in and take breaks from your wrist' },
    widgets: { title: 'Advanced widgets', description: 'Running timer and week totals' },
    share: { title: 'Share your roster', description: 'As a picture or a calendar file' },
    sync: { title: 'Sync', description: 'Across your devices, with no sign-in' },
  },
  outcomes: {
    owned: { title: 'Purchase confirmed', message: 'Pro stays unlocked when you’re offline.' },
    pending: {
      title: 'Waiting for your payment',
      message: 'Pro unlocks by itself once the store approves it.',
    },
    cancelled: { title: 'Cancelled', message: 'You haven’t been charged.' },
    refused: {
      title: 'The purchase wasn’t accepted',
      message: 'Check the payment method in your store account, then try again.',
    },
    refunded: {
      title: 'That purchase was refunded',
      message: 'Your records are untouched. You can buy Pro again.',
    },
    notPurchased: {
      title: 'Nothing to restore',
      message: 'This store account hasn’t bought Pro. If another one did, sign in to it.',
    },
    timeout: {
      title: 'That’s taking too long',
      message: 'We couldn’t confirm the purchase. Trying again won’t charge you twice.',
    },
    storeUnavailable: {
      title: 'Store unavailable, try later',
      message: 'Check your connection. Your shifts and hours work without one.',
    },
  },
  card: {
    title: 'Get Pro',
    description: 'Insights, watch, widgets, sharing\u00A0and\u00A0sync',
    ownedTitle: 'Shift Planner Pro',
    ownedDescription: 'Unlocked. Thank you!',
  },
} as const;
