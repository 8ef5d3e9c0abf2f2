import { StyleSheet, View, type DimensionValue } from 'react-native';
import { t } from '../i18n/translate';
import { useLayout } from './layout/useLayout';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { SPACING } from './theme/metrics';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
}

/** Fixed shares keep the columns of stacked rows aligned. On a narrow phone the third needs more. */
function getColumnWidth(index: number, columnCount: number, isNarrow: boolean): DimensionValue {
  if (columnCount < 3) return '47%';
  if (!isNarrow) return '29%';
  return index === 2 ? '35%' : '27%';
}

/** Up to three labelled figures in columns, or at large text sizes in lines. Each reads "Paid, 7:30". */
export function FigureRow({ figures }: { figures: Figure[] }) {
  const { isLargeText, isNarrow } = useLayout();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('common.labelWithValue', { label, value })}
          style={
            isLargeText
              ? styles.line
              : [styles.column, { minWidth: getColumnWidth(index, figures.length, isNarrow) }]
          }
        >
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant={isNarrow ? 'heading' : 'figure'} color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.xs },
  column: { maxWidth: '100%' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    width: '100%',
  },
});
