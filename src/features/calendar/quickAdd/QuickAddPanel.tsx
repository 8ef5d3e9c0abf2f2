import { useIsFocused, useNavigation } from 'expo-router';
import { useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Template } from '../../../domain/records/template';
import { countShiftChanges, type ShiftChange } from '../../../domain/shifts/shiftChange';
import { t } from '../../../i18n/translate';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { useBackButton } from '../../../ui/layout/useBackButton';
import { useLayout } from '../../../ui/layout/useLayout';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { MAX_TEXT_SCALE } from '../textScale';
import { TemplatePalette } from './TemplatePalette';
import type { QuickAdd } from './useQuickAdd';

/** Null while `history` changes nothing. */
function describeHistory(history: readonly ShiftChange[], isCompact: boolean): string | null {
  const { addedCount, removedCount } = countShiftChanges(history);
  if (addedCount > 0 && removedCount > 0) {
    return t('calendar.quickAdd.addedAndRemoved', { addedCount, removedCount });
  }
  if (removedCount > 0) return t('calendar.quickAdd.removed', { count: removedCount });
  if (addedCount === 0) return null;
  return t(`calendar.quickAdd.${isCompact ? 'added' : 'addedWithHint'}`, { count: addedCount });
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

/** Each text stays on one line, because a taller panel would move the days between two taps. */
export function QuickAddPanel({ quickAdd, template }: { quickAdd: QuickAdd; template: Template }) {
  const styles = useStyles();
  const { isTablet, isNarrow, isLargeText } = useLayout();
  const { formatLocalTime } = useFormatter();
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = isTablet ? SPACING.lg : Math.max(bottom, SPACING.md);
  const { history } = quickAdd;
  const times = `${formatLocalTime(template.startTime)} – ${formatLocalTime(template.endTime)}`;
  useQuickAddNavigation(isTablet, quickAdd.finish);

  return (
    <View style={[styles.panel, isTablet && styles.card, { paddingBottom }]}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text role="heading" weight="semibold" maxScale={MAX_TEXT_SCALE} numberOfLines={1}>
            {t(`calendar.quickAdd.${isNarrow || isLargeText ? 'shortTitle' : 'title'}`, {
              name: template.name,
            })}
          </Text>
          <Text
            aria-live="polite"
            variant="caption"
            color="textSecondary"
            maxScale={MAX_TEXT_SCALE}
            numberOfLines={1}
          >
            {describeHistory(history, isNarrow || isLargeText) ?? times}
          </Text>
        </View>
        <IconButton
          icon="undo"
          label={t('common.undo')}
          isDisabled={history.length === 0}
          onPress={quickAdd.undo}
        />
        <Button
          size="small"
          label={t('common.done')}
          maxScale={MAX_TEXT_SCALE}
          onPress={quickAdd.finish}
        />
      </View>
      <TemplatePalette
        templates={quickAdd.templates}
        selectedId={template.id}
        onSelect={quickAdd.selectTemplate}
        onAdd={quickAdd.openNewTemplate}
      />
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
}));
