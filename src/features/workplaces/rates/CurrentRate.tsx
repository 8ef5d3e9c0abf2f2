import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Decimal } from '../../../domain/records/fields';
import { t } from '../../../i18n/translate';
import { Button } from '../../../ui/Button';
import { TextEntryDialog } from '../../../ui/fields/TextEntryDialog';
import { useLayout } from '../../../ui/layout/useLayout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useFormatter } from '../../../ui/useFormatter';
import { createRateInput } from '../payInputs';
import { formatBaseRate } from '../payTexts';
import { useWorkplaceEditor } from '../useWorkplaceEditor';
import { describeCurrentRate } from './describeCurrentRate';

/** With less room beside it, the button moves under the rate. */
const MIN_TEXT_WIDTH = 120;

export function CurrentRate() {
  const { workplace, rules, storedRules, updateRules, history, today } = useWorkplaceEditor();
  const formatter = useFormatter();
  const { textScale } = useLayout();
  const [isEditing, setIsEditing] = useState(false);
  const formatRate = (rate: Decimal | null) => formatBaseRate(rate, workplace.currency, formatter);
  const caption =
    rules.baseRate === storedRules.baseRate
      ? describeCurrentRate(history, today, workplace.currency, formatter)
      : t('workplaces.rate.unsaved', { rate: formatRate(storedRules.baseRate) });

  return (
    <View style={styles.row}>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * textScale }]}>
        <Text variant="title">{formatRate(rules.baseRate)}</Text>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </View>
      <Button
        variant="tonal"
        size="small"
        label={t('workplaces.rate.change')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextEntryDialog
          title={t('workplaces.rate.title')}
          hint={t('workplaces.rate.hint')}
          suffix={t('workplaces.perHour')}
          keyboardType="decimal-pad"
          initialText={formatter.formatDecimal(rules.baseRate ?? '')}
          schema={createRateInput(formatter.decimalSign)}
          onSubmit={(baseRate) => updateRules({ baseRate })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
});
