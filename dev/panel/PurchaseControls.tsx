import { fakeServices } from '../preview/devServices';
import { PanelChoice } from './PanelChoice';

const SERVER_TIMEOUT_MS = 30_000;

export function PurchaseControls() {
  const { entitlements } = fakeServices;
  const { store } = entitlements;
  return (
    <>
      <PanelChoice
        title="Next payment"
        options={{
          Succeeds: 'purchased',
          Pending: 'pending',
          Cancelled: 'cancelled',
          Refused: 'refused',
        }}
        getValue={() => store.paymentOutcome}
        onSelect={(paymentOutcome) => Object.assign(store, { paymentOutcome })}
      />
      <PanelChoice
        title="Purchase verification"
        options={{ Responds: null, 'Times out': SERVER_TIMEOUT_MS }}
        getValue={() => entitlements.serverTimeoutMs}
        onSelect={(serverTimeoutMs) => Object.assign(entitlements, { serverTimeoutMs })}
      />
      <PanelChoice
        title="Store account"
        options={{
          'Complete a payment': () => store.completePayment(),
          Refund: () => entitlements.refundPurchase(),
        }}
        onSelect={(runAction) => runAction()}
      />
    </>
  );
}
