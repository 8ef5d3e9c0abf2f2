import { StyleSheet, View } from 'react-native';
import type { Session } from '../../domain/records/session';
import type { Shift } from '../../domain/records/shift';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/metrics';
import { InlineButton } from './InlineButton';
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
  return (
    <View style={styles.row}>
      {hasOtherWorkplace ? (
        <InlineButton
          label={getShiftIdentity(ids, referenceData).description}
          accessibilityHint={t('home.workplace.hint')}
          icon="chevron-down"
          iconSize={20}
          onPress={onPress}
          style={styles.title}
        >
          <ShiftTitle {...ids} />
        </InlineButton>
      ) : (
        <View style={styles.title}>
          <ShiftTitle {...ids} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the button's padding, so that the text has the card's full width.
  row: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: -SPACING.sm,
  },
  title: { maxWidth: '100%', padding: SPACING.sm },
});
