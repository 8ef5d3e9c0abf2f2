import { router, useIsFocused, useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { countShiftChanges, type ShiftChange } from '../../domain/shifts/shiftChange';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useBackButton } from '../../ui/layout/useBackButton';
import { useLayout } from '../../ui/layout/useLayout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { StarterTemplatesOffer } from '../templates/StarterTemplatesOffer';
import { toFilterParams } from './toFilterParams';
import { TemplatePalette } from './TemplatePalette';
import type { QuickAdd } from './useQuickAdd';

/** It must stay on one line: a taller panel would move the days between two taps. */
function describeHistory(history: readonly ShiftChange[], isCompact: boolean): string {
  const { addedCount, removedCount } = countShiftChanges(history);
  if (addedCount > 0 && removedCount > 0) {
    return t('calendar.quickAdd.addedAndRemoved', { addedCount, removedCount });
  }
  if (removedCount > 0) return t('calendar.quickAdd.removed', { count: removedCount });
  return addedCount > 0
    ? t(isCompact ? 'calendar.quickAdd.added' : 'calendar.quickAdd.addedWithHint', {
        count: addedCount,
      })
    : t('calendar.quickAdd.hint');
}

/** On a phone the panel takes the tab bar's place. The Android back button ends quick add. */
function useQuickAddNavigation(isTablet: boolean, onFinish: () => void) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (isTablet) return;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [isTablet, navigation]);

  useBackButton(onFinish, useIsFocused());
}

export function QuickAddPanel({ quickAdd }: { quickAdd: QuickAdd }) {
  const styles = useStyles();
  const { isTablet, isNarrow, isLargeText } = useLayout();
  const { bottom } = useSafeAreaInsets();
  const { template, history } = quickAdd;
  const openNewTemplate = () =>
    router.navigate({ pathname: '/templates/new', params: toFilterParams(quickAdd.filter) });
  useQuickAddNavigation(isTablet, quickAdd.finish);

  return (
    <View
      style={[
        styles.panel,
        isTablet ? styles.card : { paddingBottom: Math.max(bottom, SPACING.md) },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text role="heading" weight="semibold" maxScale={1.2}>
            {template
              ? t('calendar.quickAdd.title', { name: template.name })
              : t('calendar.quickAdd.noTemplateTitle')}
          </Text>
          <Text aria-live="polite" variant="caption" color="textSecondary" maxScale={1.2}>
            {template
              ? describeHistory(history, isNarrow || isLargeText)
              : t('calendar.quickAdd.noTemplateHint')}
          </Text>
        </View>
        {template && (
          <IconButton
            icon="undo"
            label={t('common.undo')}
            isDisabled={history.length === 0}
            onPress={quickAdd.undo}
          />
        )}
        <Button
          size="small"
          variant={template ? 'primary' : 'neutral'}
          label={t(template ? 'common.done' : 'common.cancel')}
          onPress={quickAdd.finish}
        />
      </View>
      {template ? (
        <TemplatePalette
          templates={quickAdd.templates}
          selectedId={template.id}
          onSelect={quickAdd.selectTemplate}
          onAdd={openNewTemplate}
        />
      ) : (
        <View style={styles.offer}>
          {!quickAdd.hasAnyTemplate && <StarterTemplatesOffer />}
          <Button
            variant="text"
            size="small"
            label={t('calendar.quickAdd.ownTemplate')}
            onPress={openNewTemplate}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  card: {
    paddingBottom: SPACING.lg,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1, paddingLeft: SPACING.xs },
  offer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg },
}));
