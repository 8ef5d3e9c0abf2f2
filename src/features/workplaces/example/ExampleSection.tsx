import { View } from 'react-native';
import { t } from '../../../i18n/translate';
import { HeroCard } from '../../../ui/Card';
import { FieldRow } from '../../../ui/fields/FieldRow';
import { SelectRow } from '../../../ui/fields/SelectRow';
import { TimeField } from '../../../ui/fields/TimeField';
import { ListCard } from '../../../ui/ListCard';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import { PayLines } from '../../payExplanation/PayLines';
import { useWeekdays } from '../useWeekdays';
import { useWorkplaceEditor } from '../useWorkplaceEditor';
import { useExamplePay } from './useExamplePay';

export function ExampleSection() {
  const { example, setExample } = useWorkplaceEditor();
  const formatter = useFormatter();
  const weekdays = useWeekdays();
  const pay = useExamplePay();
  if (!pay) return null;
  const count = example.unpaidBreakMin;

  return (
    <Section
      title={t('workplaces.example.title')}
      footnote={t(`workplaces.example.${count > 0 ? 'footnoteWithBreak' : 'footnote'}`, { count })}
    >
      <HeroCard>
        <View>
          <Text variant="caption" color="textSecondary">
            {t('workplaces.example.pays')}
          </Text>
          <Text variant="title">{formatter.formatMoney(pay.gross, pay.currency)}</Text>
        </View>
        <PayLines lines={pay.lines} currency={pay.currency} />
      </HeroCard>
      <ListCard>
        <SelectRow
          label={t('workplaces.example.day')}
          options={weekdays.map((value) => ({
            value,
            label: formatter.formatWeekday(value, 'weekday'),
          }))}
          value={example.weekday}
          onChange={(weekday) => setExample({ ...example, weekday })}
        />
        <FieldRow label={t('workplaces.example.times')}>
          <TimeField
            label={t('workplaces.example.start')}
            value={example.startTime}
            onChange={(startTime) => setExample({ ...example, startTime })}
          />
          <TimeField
            label={t('workplaces.example.end')}
            value={example.endTime}
            isNextDay={example.endTime <= example.startTime}
            onChange={(endTime) => setExample({ ...example, endTime })}
          />
        </FieldRow>
      </ListCard>
    </Section>
  );
}
