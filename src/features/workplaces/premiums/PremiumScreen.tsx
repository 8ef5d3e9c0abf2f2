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
import { useConfirm } from '../../../ui/overlays/ConfirmProvider';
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
  const leaveScreen = useDiscardGuard(form.hasChanges);
  const confirm = useConfirm();
  const { premiums } = rules;

  function applyPremium(premium: Premium) {
    updateRules({
      premiums: findById(premiums, premium.id)
        ? premiums.map((other) => (other.id === premium.id ? premium : other))
        : [...premiums, premium],
    });
    leaveScreen();
  }

  // An Undo toast would outlive the workplace's draft, and do nothing after Save.
  function confirmRemoval({ id, name }: Premium) {
    confirm({
      title: t('workplaces.premiums.removeTitle', { name }),
      message: t('workplaces.premiums.removeMessage'),
      confirmLabel: t('workplaces.premiums.confirmRemoval'),
      isDestructive: true,
      onConfirm() {
        updateRules({ premiums: premiums.filter((other) => other.id !== id) });
        leaveScreen();
      },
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
            label={t('workplaces.premiums.remove')}
            onPress={() => confirmRemoval(stored)}
          />
        )
      }
      footer={<Button label={t('common.done')} onPress={() => form.submitPremium(applyPremium)} />}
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
