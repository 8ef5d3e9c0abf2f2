import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  correctRunningStart,
  type StartCorrectionErrorCode,
} from '../../commands/correctRunningStart';
import type { Instant } from '../../domain/time/instant';
import { toLocalTime } from '../../domain/time/zonedTime';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { TimeEntry } from '../../ui/fields/TimeEntry';
import { Icon } from '../../ui/Icon';
import { Dialog } from '../../ui/overlays/Dialog';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../../ui/useFormatter';

/** Shows the start of the active session, and corrects it. */
export function StartTimeButton({ startAt }: { startAt: Instant }) {
  const { formatTime, timezone } = useFormatter();
  const [dialog, setDialog] = useState<{ errorCode?: StartCorrectionErrorCode } | null>(null);
  const correct = useCommand(correctRunningStart, {
    onSuccess: (errorCode) => setDialog(errorCode && { errorCode }),
  });
  const time = formatTime(startAt);
  const closeDialog = () => setDialog(null);
  return (
    <>
      <Touchable
        label={t('common.labelWithValue', { label: t('home.start.label'), value: time })}
        onPress={() => setDialog({})}
        style={styles.button}
      >
        <Text variant="caption" color="textSecondary">
          {t('home.start.button', { time })}
        </Text>
        <Icon name="pencil-outline" size={16} color="textSecondary" />
      </Touchable>
      {dialog && (
        <Dialog
          title={t('home.start.title')}
          message={t('home.start.message')}
          onClose={closeDialog}
        >
          <TimeEntry
            initialTime={toLocalTime(startAt, timezone)}
            error={dialog.errorCode && t(`home.start.errors.${dialog.errorCode}`)}
            onSubmit={correct.run}
            onCancel={closeDialog}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
