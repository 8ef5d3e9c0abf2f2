import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Premium } from '../../../domain/records/premium';
import { findById } from '../../../domain/referenceData';
import { t } from '../../../i18n/translate';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { StackScreen } from '../../../ui/layout/StackScreen';
import { TwoPane } from '../../../ui/layout/TwoPane';
import { useDiscardGuard } from '../../../ui/layout/useDiscardGuard';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { useWorkplaceEditor } from '../useWorkplaceEditor';
import { PremiumFlagsSection } from './PremiumFlagsSection';
import { PremiumPaySection } from './PremiumPaySection';
import { PremiumScheduleSection } from './PremiumScheduleSection';
import { usePremiumForm } from './usePremiumForm';

export function PremiumScreen() {
  const { premiumId } = useLocalSearchParams<{ premiumId?: string }>();
  const { rules, updateRules } = useWorkplaceEditor();
  const [stored] = useState(() => findById(rules.premiums, premiumId));
  const form = usePremiumForm(stored);
  const leave = useDiscardGuard(form.hasChanges);
  const showToast = useToast();
  const { premiums } = rules;

  function keepPremium(premium: Premium) {
    updateRules({
      premiums: findById(premiums, premium.id)
        ? premiums.map((other) => (other.id === premium.id ? premium : other))
        : [...premiums, premium],
    });
    leave();
  }

  function removePremium() {
    updateRules({ premiums: premiums.filter(({ id }) => id !== premiumId) });
    leave();
    showToast({
      message: t('workplaces.premiums.removed'),
      action: { label: t('common.undo'), onPress: () => updateRules({ premiums }) },
    });
  }

  return (
    <StackScreen
      isWide
      title={stored?.name ?? t('workplaces.premiums.newTitle')}
      action={
        stored && (
          <IconButton
            icon="trash-can-outline"
            color="error"
            label={t('workplaces.premiums.remove')}
            onPress={removePremium}
          />
        )
      }
      footer={<Button label={t('common.done')} onPress={() => form.submit(keepPremium)} />}
    >
      <TwoPane
        primary={<PremiumScheduleSection form={form} />}
        secondary={
          <>
            <PremiumPaySection form={form} />
            <PremiumFlagsSection form={form} />
          </>
        }
      />
    </StackScreen>
  );
}
