import { StyleSheet, View } from 'react-native';
import type { Session } from '../../domain/records/session';
import type { Shift } from '../../domain/records/shift';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Icon } from '../../ui/Icon';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { ShiftTitle } from './ShiftTitle';

interface ActiveSessionTitleProps {
  session: Session;
  shift: Shift | null;
  onPress: () => void;
}

/** It is a button only while there is another workplace to move `session` to. */
export function ActiveSessionTitle({ session, shift, onPress }: ActiveSessionTitleProps) {
  const referenceData = useReferenceData();
  const ids = { workplaceId: session.workplaceId, templateId: shift?.templateId ?? null };
  const hasOtherWorkplace = referenceData.workplaces.some(
    ({ id, archived }) => !archived && id !== session.workplaceId,
  );
  if (!hasOtherWorkplace) {
    return (
      <View style={styles.title}>
        <ShiftTitle {...ids} />
      </View>
    );
  }
  return (
    <Touchable
      label={getShiftIdentity(ids, referenceData).description}
      accessibilityHint={t('home.workplace.hint')}
      onPress={onPress}
      style={styles.title}
    >
      <ShiftTitle {...ids} />
      <Icon name="chevron-down" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
