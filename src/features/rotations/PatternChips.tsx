import { ScrollView, StyleSheet, View } from 'react-native';
import { PATTERN_NAMES, type PatternName } from '../../domain/roster/rotationPatterns';
import { t } from '../../i18n/translate';
import { Chip } from '../../ui/Chip';
import { useLayout } from '../../ui/layout/useLayout';
import { SPACING } from '../../ui/theme/metrics';

interface PatternChipsProps {
  /** Listed next to Custom, so that it is visible without scrolling. */
  firstPattern?: PatternName;
  value: PatternName | null;
  onChange: (patternName: PatternName | null) => void;
}

export function PatternChips({ firstPattern, value, onChange }: PatternChipsProps) {
  const { isTablet } = useLayout();
  const chips = (
    <View
      role="radiogroup"
      aria-label={t('rotations.pattern')}
      style={[styles.chips, isTablet ? styles.wrapped : styles.inset]}
    >
      {[...new Set([null, firstPattern ?? null, ...PATTERN_NAMES])].map((name) => (
        <Chip
          key={name ?? 'custom'}
          label={t(name ? `rotations.patterns.${name}` : 'rotations.custom')}
          isSelected={name === value}
          onPress={() => onChange(name)}
        />
      ))}
    </View>
  );
  if (isTablet) return chips;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { flexDirection: 'row', gap: SPACING.sm },
  inset: { paddingHorizontal: SPACING.lg },
  wrapped: { flexWrap: 'wrap' },
});
