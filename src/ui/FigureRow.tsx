import { StyleSheet, View } from 'react-native';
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

/** Up to three labelled figures in columns, which wrap when they do not fit. Each reads "Paid, 7:30". */
export function FigureRow({ figures }: { figures: Figure[] }) {
  const { isLargeText } = useLayout();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('common.labelWithValue', { label, value })}
          style={[styles.figure, (isLargeText || figures.length < 3) && styles.wideFigure]}
        >
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="figure" color={color}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
  // Equal widths keep the columns of stacked rows aligned.
  figure: { minWidth: '29%', maxWidth: '100%' },
  wideFigure: { minWidth: '47%' },
});
