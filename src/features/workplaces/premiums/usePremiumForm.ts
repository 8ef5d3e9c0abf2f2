import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { allowBlank, nameInput } from '../../../domain/input/inputSchemas';
import type { Premium } from '../../../domain/records/premium';
import { PREMIUM_DEFAULTS } from '../../../domain/workplaces/premiumDefaults';
import { t } from '../../../i18n/translate';
import { useAppContext } from '../../../state/useAppContext';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { useFormatter } from '../../../ui/useFormatter';
import { createMultiplierInput, createRateInput } from '../payInputs';
import { suggestPremiumName } from './premiumTexts';

const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** The choices of every kind, so that trying another kind loses none of them. */
function toSchedule({ kind, weekdays, windowStart, windowEnd, dates }: Premium) {
  return {
    kind,
    weekdays: kind === 'weekday' ? (weekdays ?? []) : [],
    windowWeekdays: kind === 'timeWindow' && weekdays?.length ? weekdays : ALL_WEEKDAYS,
    windowStart: windowStart ?? '22:00',
    windowEnd: windowEnd ?? '06:00',
    dates: dates ?? [],
  };
}

type PremiumSchedule = ReturnType<typeof toSchedule>;

function fromSchedule(schedule: PremiumSchedule) {
  const { kind, weekdays, windowWeekdays, windowStart, windowEnd, dates } = schedule;
  const unsetFields = { kind, weekdays: null, windowStart: null, windowEnd: null, dates: null };
  if (kind === 'weekday') return { ...unsetFields, weekdays };
  if (kind === 'dates') return { ...unsetFields, dates };
  const isEveryDay = windowWeekdays.length === ALL_WEEKDAYS.length;
  return { ...unsetFields, windowStart, windowEnd, weekdays: isEveryDay ? null : windowWeekdays };
}

function getScheduleError({ weekdays, dates }: Premium): string | undefined {
  if (weekdays?.length === 0) return t('workplaces.premiums.weekdaysRequired');
  return dates?.length === 0 ? t('workplaces.premiums.datesRequired') : undefined;
}

/** Edits `stored`, or without it a new premium. `onSubmit` receives only a valid one. */
export function usePremiumForm(stored: Premium | undefined) {
  const formatter = useFormatter();
  const context = useAppContext();
  const showToast = useToast();
  const [initial] = useState<Premium>(
    () => stored ?? { id: context.createId(), name: '', ...PREMIUM_DEFAULTS },
  );
  const [options, setOptions] = useState(initial);
  const [schedule, setSchedule] = useState(() => toSchedule(initial));

  const createValueInput = options.mode === 'multiplier' ? createMultiplierInput : createRateInput;
  const valueInput = createValueInput(formatter.decimalSign);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name: initial.name,
      value: stored ? formatter.formatDecimal(stored.value) : '',
    },
    resolver: zodResolver(z.object({ name: allowBlank(nameInput), value: valueInput })),
  });
  const premium: Premium = { ...options, ...fromSchedule(schedule) };
  const scheduleError = getScheduleError(premium);
  const suggestedName = suggestPremiumName(premium, formatter);

  return {
    control,
    /** Its `name` and `value` are those from before the edit. */
    premium,
    /** Undefined while the typed text is not valid. */
    typedValue: valueInput.safeParse(useWatch({ control, name: 'value' })).data,
    suggestedName,
    schedule,
    scheduleError: formState.isSubmitted ? scheduleError : undefined,
    hasChanges: formState.isDirty || !isEqual([options, schedule], [initial, toSchedule(initial)]),
    updateSchedule: (changes: Partial<PremiumSchedule>) => setSchedule({ ...schedule, ...changes }),
    updateOptions: (changes: Partial<Premium>) => setOptions({ ...options, ...changes }),
    submitPremium(onSubmit: (premium: Premium) => void) {
      void handleSubmit(({ name, value }) => {
        if (!scheduleError) {
          onSubmit({ ...premium, name: name ?? suggestedName, value });
          return;
        }
        // The error beside the days may be scrolled out of view.
        const message = t('workplaces.premiums.incomplete', { error: scheduleError });
        showToast({ isError: true, message });
      })();
    },
  };
}

export type PremiumForm = ReturnType<typeof usePremiumForm>;
