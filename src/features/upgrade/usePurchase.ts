import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  acquirePro,
  type AcquisitionMethod,
  type AcquisitionOutcome,
} from '../../commands/acquirePro';
import { useAppContext } from '../../state/useAppContext';
import { useCommand } from '../../state/useCommand';
import { useDeviceState } from '../../state/useSharedData';

interface Attempt {
  method: AcquisitionMethod;
  /** Null while the attempt is running. */
  outcome: AcquisitionOutcome | null;
  wasUnlocked: boolean;
}

/** The price is fetched once per visit, not after each write as local data is. */
function usePriceQuery() {
  const { entitlements } = useAppContext();
  const { proUnlocked } = useDeviceState();
  return useQuery({
    queryKey: ['product'],
    // An unreachable store is an expected state, and not an error for the crash reporter.
    queryFn: () =>
      entitlements.queryProduct().then(
        ({ displayPrice }) => displayPrice,
        () => null,
      ),
    enabled: !proUnlocked,
    staleTime: 'static',
    gcTime: 0,
  });
}

export function usePurchase(onOwned: () => void) {
  const { proUnlocked } = useDeviceState();
  const priceQuery = usePriceQuery();
  const [attempt, setAttempt] = useState<Attempt | null>(null);
  const command = useCommand(acquirePro, {
    onSuccess(outcome) {
      setAttempt((current) => current && { ...current, outcome });
      if (outcome === 'owned') onOwned();
    },
  });

  function startAttempt(method: AcquisitionMethod) {
    setAttempt({ method, outcome: null, wasUnlocked: proUnlocked });
    command.run(method);
  }

  function retryPrice() {
    setAttempt(null);
    void priceQuery.refetch();
  }

  function getOutcome(): AcquisitionOutcome | null {
    // A pending or timed-out purchase can complete in the background.
    if (attempt) return proUnlocked && !attempt.wasUnlocked ? 'owned' : attempt.outcome;
    const isPriceUnavailable = priceQuery.data === null && !priceQuery.isFetching;
    return isPriceUnavailable && !proUnlocked ? 'storeUnavailable' : null;
  }

  return {
    price: priceQuery.data ?? null,
    isPriceLoading: priceQuery.isFetching,
    method: attempt?.method ?? null,
    isPending: command.isPending,
    outcome: getOutcome(),
    startAttempt,
    retryPrice,
  };
}
