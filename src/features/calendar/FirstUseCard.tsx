import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { HeroCard } from '../../ui/Card';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

/** In place of the totals, until the calendar holds anything. */
export function FirstUseCard({ onAddShifts }: { onAddShifts: () => void }) {
  const { isNarrow, isLargeText } = useLayout();
  const isCompact = isNarrow || isLargeText;
  return (
    <HeroCard style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" maxScale={1.4}>
          {t('calendar.firstUse.title')}
        </Text>
        {!isCompact && (
          <Text variant="caption" color="textSecondary">
            {t('calendar.firstUse.message')}
          </Text>
        )}
      </View>
      <ButtonRow>
        <Button
          variant="neutral"
          size="small"
          icon={isCompact ? undefined : 'repeat'}
          label={t('calendar.firstUse.rotation')}
          accessibilityLabel={t('calendar.firstUse.rotationLabel')}
          onPress={() => router.navigate('/rotations/new')}
        />
        <Button
          size="small"
          icon={isCompact ? undefined : 'plus'}
          label={t(isLargeText ? 'calendar.add' : 'calendar.addShifts')}
          accessibilityLabel={t('calendar.addShifts')}
          onPress={onAddShifts}
        />
      </ButtonRow>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  texts: { gap: 2, paddingHorizontal: SPACING.xs },
});
