import { useState } from 'react';
import { Keyboard } from 'react-native';
import { saveWorkplace } from '../../commands/saveWorkplace';
import type { Workplace } from '../../domain/records/workplace';
import { listChangedRules } from '../../domain/workplaces/payRules';
import { scalePeriodRules } from '../../domain/workplaces/scalePeriodRules';
import { listUndatedChanges } from '../../domain/workplaces/workplaceDraft';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { useConfirm } from '../../ui/overlays/ConfirmProvider';
import { ChangeScopeDialog } from './rates/ChangeScopeDialog';
import { useWorkplaceEditor } from './useWorkplaceEditor';

/** Validates, confirms undated changes, asks from when changed rules apply, and then saves. */
export function useSaveWorkplace(onSaved: () => void) {
  const { initial, today, history, storedRules, rules, workplace, form } = useWorkplaceEditor();
  const confirm = useConfirm();
  const save = useCommand(saveWorkplace, { onSuccess: onSaved });
  const [workplaceAwaitingScope, setWorkplaceAwaitingScope] = useState<Workplace | null>(null);
  const before = {
    ...storedRules,
    ...scalePeriodRules(storedRules, initial.workplace.otPeriodDays, workplace.otPeriodDays),
  };
  const ruleChange = { before, after: rules };

  function askScopeOrSave(validWorkplace: Workplace) {
    const hasRuleChanges = listChangedRules(before, rules).length > 0;
    if (hasRuleChanges && (initial.hasPricedWork || history.length > 1)) {
      setWorkplaceAwaitingScope(validWorkplace);
    } else {
      save.run({ workplace: validWorkplace, ruleChange, fromDate: null });
    }
  }

  const submitForm = form.handleSubmit(({ name }) => {
    Keyboard.dismiss();
    const validWorkplace = { ...workplace, name };
    const undatedChanges = listUndatedChanges(initial.workplace, workplace);
    if (undatedChanges.length === 0 || !initial.hasPricedWork) {
      askScopeOrSave(validWorkplace);
      return;
    }
    const messages = undatedChanges.map((field) =>
      t(`workplaces.undated.${field === 'currency' ? 'currency' : 'overtime'}`, {
        currency: workplace.currency,
      }),
    );
    confirm({
      title: t('workplaces.undated.title'),
      message: [...new Set(messages)].join('\n\n'),
      confirmLabel: t('workplaces.undated.confirm'),
      onConfirm: () => askScopeOrSave(validWorkplace),
    });
  });

  const scopeDialog = workplaceAwaitingScope && (
    <ChangeScopeDialog
      ruleChange={ruleChange}
      history={history}
      currency={workplace.currency}
      today={today}
      onApply={(fromDate) => save.run({ workplace: workplaceAwaitingScope, ruleChange, fromDate })}
      onClose={() => setWorkplaceAwaitingScope(null)}
    />
  );
  return { submitWorkplace: () => void submitForm(), scopeDialog };
}
