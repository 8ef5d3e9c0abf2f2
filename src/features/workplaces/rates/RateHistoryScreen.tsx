import { useState } from 'react';
import { editRateHistory, type RateHistoryEdit } from '../../../commands/editRateHistory';
import type { DatedRate } from '../../../domain/workplaces/policyHistory';
import { t } from '../../../i18n/translate';
import { useCommand } from '../../../state/useCommand';
import { Button } from '../../../ui/Button';
import { StackScreen } from '../../../ui/layout/StackScreen';
import { TwoPane } from '../../../ui/layout/TwoPane';
import { useLayout } from '../../../ui/layout/useLayout';
import { ListCard } from '../../../ui/ListCard';
import { Dialog } from '../../../ui/overlays/Dialog';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Section } from '../../../ui/Section';
import { useWorkplaceEditor } from '../useWorkplaceEditor';
import { DatedRateForm } from './DatedRateForm';
import { RateChart } from './RateChart';
import { RateHistoryRow } from './RateHistoryRow';
import { RateSummary } from './RateSummary';

export function RateHistoryScreen() {
  const { workplace, history, storedRules, today } = useWorkplaceEditor();
  const { isTablet } = useLayout();
  const showToast = useToast();
  // A stored policy has an `id`, and a rate that is being added has none.
  const [openRate, setOpenRate] = useState<(DatedRate & { id?: string }) | null>(null);
  const closeDialog = () => setOpenRate(null);

  const undo = useCommand(editRateHistory);
  const { run } = useCommand(editRateHistory, {
    onSuccess(previousHistory, { workplaceId, edit }) {
      closeDialog();
      showToast({
        message: t(`workplaces.history.${edit.action === 'remove' ? 'removed' : 'saved'}`),
        action: {
          label: t('common.undo'),
          onPress: () =>
            undo.run({ workplaceId, edit: { action: 'restore', history: previousHistory } }),
        },
      });
    },
  });
  const applyEdit = (edit: RateHistoryEdit) => run({ workplaceId: workplace.id, edit });
  const policyId = openRate?.id;

  return (
    <StackScreen
      isWide
      title={t('workplaces.history.title')}
      footer={
        <Button
          icon="plus"
          label={t('workplaces.history.add')}
          onPress={() => setOpenRate({ baseRate: storedRules.baseRate, effectiveFrom: today })}
        />
      }
    >
      <TwoPane
        primary={<RateSummary />}
        secondary={
          <Section footnote={t('workplaces.history.footnote')}>
            <ListCard>
              {[...history].reverse().map((policy) => (
                <RateHistoryRow
                  key={policy.id}
                  policy={policy}
                  onPress={() => setOpenRate(policy)}
                />
              ))}
            </ListCard>
          </Section>
        }
      />
      {isTablet && <RateChart />}
      {openRate && (
        <Dialog
          title={t(`workplaces.history.${policyId ? 'correct' : 'add'}`)}
          onClose={closeDialog}
        >
          <DatedRateForm
            initial={openRate}
            onSubmit={(rate) => applyEdit({ action: 'setRate', rate, policyId })}
            onRemove={
              policyId && openRate.effectiveFrom
                ? () => applyEdit({ action: 'remove', policyId })
                : undefined
            }
            onCancel={closeDialog}
          />
        </Dialog>
      )}
    </StackScreen>
  );
}
