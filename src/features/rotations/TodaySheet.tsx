import { StyleSheet } from 'react-native';
import type { Template } from '../../domain/records/template';
import { addDays, type LocalDate } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import { Sheet } from '../../ui/overlays/Sheet';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';
import { CycleGrid } from './CycleGrid';
import { CycleGridCard } from './CycleGridCard';
import type { DraftProps } from './rotationDraft';

interface TodaySheetProps extends DraftProps {
  templates: readonly Template[];
  today: LocalDate;
  onClose: () => void;
}

/** Sets the anchor so that the tapped day of the cycle falls on `today`. */
export function TodaySheet({ draft, onChange, templates, today, onClose }: TodaySheetProps) {
  const { formatDate } = useFormatter();
  return (
    <Sheet title={t('rotations.today.title')} onClose={onClose}>
      <Text color="textSecondary" style={styles.message}>
        {t('rotations.today.message', { date: formatDate(today, 'long') })}
      </Text>
      <CycleGridCard>
        <CycleGrid
          days={draft.days}
          templates={templates}
          todayIndex={null}
          onPressDay={(index) => {
            onClose();
            onChange({ anchorDate: addDays(today, -index) });
          }}
        />
      </CycleGridCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: SPACING.xs } });
