import { t } from '../../i18n/translate';
import { useDeviceState } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { goBack } from '../../ui/layout/goBack';
import { useToast } from '../../ui/overlays/ToastProvider';
import { PurchaseStatus } from './PurchaseStatus';
import { usePurchase } from './usePurchase';

function BuyButton({ purchase }: { purchase: ReturnType<typeof usePurchase> }) {
  const { price, isPriceLoading, method, isPending, outcome, startAttempt, retryPrice } = purchase;
  const buyPro = () => startAttempt('purchase');

  if (isPending && method === 'purchase') {
    return <Button isLoading label={t('upgrade.buying')} onPress={buyPro} />;
  }
  if (isPriceLoading) {
    return <Button isLoading label={t('upgrade.loadingPrice')} onPress={buyPro} />;
  }
  if (price === null) {
    return <Button label={t('common.retry')} isDisabled={isPending} onPress={retryPrice} />;
  }
  // A failed Restore is retried as a Restore, which can never charge the user.
  if (method && (outcome === 'timeout' || outcome === 'storeUnavailable')) {
    return <Button label={t('common.retry')} onPress={() => startAttempt(method)} />;
  }
  if (method && outcome === 'pending') {
    return (
      <Button
        variant="tonal"
        label={t('upgrade.checkAgain')}
        onPress={() => startAttempt(method)}
      />
    );
  }
  return (
    <Button label={t('upgrade.buyForPrice', { price })} isDisabled={isPending} onPress={buyPro} />
  );
}

interface PurchaseActionsProps {
  /** True where a feature replaces Upgrade, so that success is shown in a toast instead. */
  closesOnUnlock: boolean;
}

/** Buy and Restore, under the outcome of the latest attempt. */
export function PurchaseActions({ closesOnUnlock }: PurchaseActionsProps) {
  const showToast = useToast();
  const { proUnlocked } = useDeviceState();
  const purchase = usePurchase(() => {
    if (closesOnUnlock) showToast({ message: t('upgrade.unlocked') });
  });
  const { method, isPending, outcome, startAttempt } = purchase;
  const isRestoring = isPending && method === 'restore';
  return (
    <>
      {outcome && <PurchaseStatus outcome={outcome} />}
      {proUnlocked ? (
        <Button label={t('common.done')} onPress={goBack} />
      ) : (
        <BuyButton purchase={purchase} />
      )}
      {outcome !== 'owned' && (
        <Button
          variant="text"
          size="small"
          label={t(isRestoring ? 'upgrade.restoring' : 'upgrade.restore')}
          isLoading={isRestoring}
          isDisabled={isPending && !isRestoring}
          onPress={() => startAttempt('restore')}
        />
      )}
    </>
  );
}
