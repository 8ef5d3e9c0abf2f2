import { StyleSheet, View } from 'react-native';
import { resolveTimeInRange } from '../../domain/session/resolveTime';
import type { EndedBreak, SessionDraft } from '../../domain/session/sessionDraft';
import { isRangeInside, validateBreak, validateRange } from '../../domain/session/validateSession';
import { getDurationMin } from '../../domain/time/instant';
import type { LocalTime } from '../../domain/time/localTime';
import { toLocalDate, toLocalTime } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import { FieldRow } from '../../ui/fields/FieldRow';
import { Switch } from '../../ui/fields/Switch';
import { TimeField } from '../../ui/fields/TimeField';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useFormatter } from '../../ui/useFormatter';
import { QuickFixes } from './QuickFixes';

type Edge = 'startAt' | 'endAt';

interface BreakRowProps {
  item: EndedBreak;
  /** From 1, for screen readers. */
  number: number;
  draft: SessionDraft;
  onChange: (item: EndedBreak) => void;
  onRemove: () => void;
}

export function BreakRow({ item, number, draft, onChange, onRemove }: BreakRowProps) {
  const { formatDate, formatTimeRange, timezone } = useFormatter();
  const getTime = (edge: Edge) => toLocalTime(item[edge], timezone);
  const resolveTime = (edge: Edge, time: LocalTime) =>
    resolveTimeInRange(time, draft, item[edge], timezone);
  const formatStartDate = ({ startAt }: EndedBreak) => formatDate(toLocalDate(startAt, timezone));

  // While the end precedes the start no break can fit, and the end's own error is the one to fix.
  const code = validateRange(draft) === 'endNotAfterStart' ? null : validateBreak(item, draft);
  const movedItem = {
    ...item,
    startAt: resolveTime('startAt', getTime('startAt')),
    endAt: resolveTime('endAt', getTime('endAt')),
  };
  const isOnOtherDay =
    code === 'breakOutsideSession' &&
    getDurationMin(movedItem) > 0 &&
    isRangeInside(movedItem, draft);

  function getError(): string | undefined {
    if (isOnOtherDay) return t('session.errors.breakOnOtherDay', { date: formatStartDate(item) });
    return code ? t(`session.errors.${code}`, { times: formatTimeRange(draft) }) : undefined;
  }

  const renderTimeField = (edge: Edge, label: string) => (
    <TimeField
      label={label}
      value={getTime(edge)}
      isNextDay={toLocalDate(item[edge], timezone) > toLocalDate(draft.startAt, timezone)}
      hasError={code !== null}
      onChange={(time) => onChange({ ...item, [edge]: resolveTime(edge, time) })}
    />
  );
  const moveQuickFix = {
    label: t('session.quickFixes.moveBreak', { date: formatStartDate(movedItem) }),
    onPress: () => onChange(movedItem),
  };

  return (
    <View>
      <FieldRow error={getError()}>
        <View style={[styles.group, styles.times]}>
          {renderTimeField('startAt', t('session.breaks.start', { number }))}
          <Text aria-hidden color="textSecondary">
            –
          </Text>
          {renderTimeField('endAt', t('session.breaks.end', { number }))}
        </View>
        <View style={[styles.group, styles.options]}>
          <Text aria-hidden variant="caption" color="textSecondary">
            {t('session.breaks.paid')}
          </Text>
          <Switch
            label={t('session.breaks.paidLabel', { number })}
            isOn={item.paid}
            onChange={(paid) => onChange({ ...item, paid })}
          />
          <View style={styles.remove}>
            <IconButton
              icon="trash-can-outline"
              size={20}
              color="textSecondary"
              label={t('session.breaks.remove', { number })}
              onPress={onRemove}
            />
          </View>
        </View>
      </FieldRow>
      <QuickFixes quickFixes={isOnOtherDay ? [moveQuickFix] : []} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  times: { flexGrow: 100, flexWrap: 'wrap' },
  options: { flexGrow: 1 },
  remove: { marginLeft: 'auto', marginRight: -12 },
});
