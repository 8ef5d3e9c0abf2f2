import { Mutex } from 'async-mutex';
import { router } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { revertShiftChange } from '../../../commands/revertShiftChange';
import {
  toggleTemplateShift,
  type ToggleTemplateShiftInput,
} from '../../../commands/toggleTemplateShift';
import type { CalendarFilter } from '../../../domain/calendar/calendarFilter';
import type { ShiftChange } from '../../../domain/shifts/shiftChange';
import type { LocalDate } from '../../../domain/time/localDate';
import { t } from '../../../i18n/translate';
import { useAppContext } from '../../../state/useAppContext';
import { useCommand } from '../../../state/useCommand';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { useTemplateSelection } from '../../templates/useTemplateSelection';
import { toFilterParams } from '../toFilterParams';
import { useOfferedTemplates } from '../useOfferedTemplates';

/**
 * Each tap is stored at once. Taps and undos queue on a mutex, so none is dropped while another is
 * being written, and `history` is in the order of the taps.
 */
function useToggleHistory() {
  const showToast = useToast();
  const [mutex] = useState(() => new Mutex());
  const historyRef = useRef<ShiftChange[]>([]);
  const [history, setHistory] = useState<ShiftChange[]>([]);

  function replaceHistory(changes: ShiftChange[]) {
    historyRef.current = changes;
    setHistory(changes);
  }

  const toggle = useCommand(
    (context, input: ToggleTemplateShiftInput) =>
      mutex.runExclusive(async () => {
        const result = await toggleTemplateShift(context, input);
        if (result.error) showToast({ message: t(`calendar.errors.${result.error}`) });
        else replaceHistory([...historyRef.current, result]);
      }),
    { allowsConcurrentRuns: true },
  );
  const undo = useCommand(
    (context) =>
      mutex.runExclusive(async () => {
        const lastChange = historyRef.current.at(-1);
        if (!lastChange) return;
        await revertShiftChange(context, lastChange);
        replaceHistory(historyRef.current.slice(0, -1));
      }),
    { allowsConcurrentRuns: true },
  );
  return {
    history,
    toggle: toggle.run,
    undo: undo.run,
    clear: () => replaceHistory([]),
    waitForTaps: () => mutex.waitForUnlock(),
  };
}

export function useQuickAdd(filter: CalendarFilter) {
  const { haptics } = useAppContext();
  const { templates, hasAnyTemplate } = useOfferedTemplates(filter);
  const { history, toggle, undo, clear, waitForTaps } = useToggleHistory();
  const [isActive, setIsActive] = useState(false);
  const { template, selectTemplate } = useTemplateSelection(templates);
  const [lastTappedDate, setLastTappedDate] = useState<LocalDate | null>(null);
  const templateId = template?.id;

  const toggleDate = useCallback(
    (date: LocalDate) => {
      if (templateId === undefined) return;
      haptics.play('selection');
      setLastTappedDate(date);
      toggle({ templateId, date, filter });
    },
    [filter, haptics, templateId, toggle],
  );

  return {
    isActive,
    templates,
    hasAnyTemplate,
    template,
    history,
    lastTappedDate,
    selectTemplate,
    toggleDate,
    undo,
    openNewTemplate: () =>
      router.navigate({ pathname: '/templates/new', params: toFilterParams(filter) }),
    start: () => {
      clear();
      setLastTappedDate(null);
      setIsActive(true);
    },
    // A later command, such as Copy week, must not overtake a tap that is still queued.
    finish: () => void waitForTaps().then(() => setIsActive(false)),
  };
}

export type QuickAdd = ReturnType<typeof useQuickAdd>;
