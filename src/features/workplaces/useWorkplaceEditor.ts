import { zodResolver } from '@hookform/resolvers/zod';
import { createContext, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { allowBlank, nameInput } from '../../domain/input/inputSchemas';
import type { Workplace } from '../../domain/records/workplace';
import { DEFAULT_EXAMPLE_SHIFT, type ExampleShift } from '../../domain/workplaces/exampleShift';
import { toPayRules, type PayRules } from '../../domain/workplaces/payRules';
import { getPolicyHistory, getPolicyOnDate } from '../../domain/workplaces/policyHistory';
import type { WorkplaceToEdit } from '../../queries/getWorkplaceToEdit';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { useFormatter } from '../../ui/useFormatter';
import { useRequiredContext } from '../../ui/useRequiredContext';
import { createRateInput } from './payInputs';

/**
 * The unsaved state that the editor's screens share. The rules are held as changes to today's
 * stored policy, so that they follow an edit of the rate history.
 */
export function useWorkplaceEditorState(initial: WorkplaceToEdit) {
  const { payPolicies, templates } = useReferenceData();
  const today = useToday();
  const history = getPolicyHistory(payPolicies, initial.workplace.id);
  const storedRules = toPayRules(getPolicyOnDate(history, today));

  const [workplace, setWorkplace] = useState(initial.workplace);
  const [ruleChanges, setRuleChanges] = useState<Partial<PayRules>>({});
  const [hasRateField] = useState(history.every(({ baseRate }) => baseRate === null));
  const [example, setExample] = useState<ExampleShift>(() => ({
    ...DEFAULT_EXAMPLE_SHIFT,
    ...templates.findLast(({ workplaceId, archived }) => workplaceId === workplace.id && !archived),
  }));

  const rateInput = allowBlank(createRateInput(useFormatter().decimalSign));
  const form = useForm({
    defaultValues: { name: workplace.name, firstRate: '' },
    resolver: zodResolver(z.object({ name: nameInput, firstRate: rateInput })),
  });
  const firstRate = rateInput.safeParse(
    useWatch({ control: form.control, name: 'firstRate' }),
  ).data;
  const rules: PayRules = {
    ...storedRules,
    ...ruleChanges,
    ...(firstRate ? { baseRate: firstRate } : {}),
  };

  return {
    initial,
    today,
    history,
    storedRules,
    workplace,
    rules,
    /** True until a rate is stored: the first rate is typed on the screen, without a dialog. */
    hasRateField,
    form,
    example,
    setExample,
    updateWorkplace: (changes: Partial<Workplace>) =>
      setWorkplace((previous) => ({ ...previous, ...changes })),
    updateRules: (changes: Partial<PayRules>) =>
      setRuleChanges((previous) => ({ ...previous, ...changes })),
  };
}

type WorkplaceEditor = ReturnType<typeof useWorkplaceEditorState>;

export const WorkplaceEditorContext = createContext<WorkplaceEditor | null>(null);

export function useWorkplaceEditor(): WorkplaceEditor {
  return useRequiredContext(WorkplaceEditorContext, 'WorkplaceEditorLayout');
}
