import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { getInputErrorMessage } from '../../i18n/inputErrors';
import { Icon } from '../Icon';
import { useLayout } from '../layout/useLayout';
import { Text } from '../Text';
import { TEXT_VARIANTS } from '../theme/typography';

/** `error` is an `InputErrorCode` or a translated message. */
export function FieldError({ error }: { error: string | undefined }) {
  const { textScale } = useLayout();
  const message = error && getInputErrorMessage(error);
  // VoiceOver and TalkBack do not announce a new element for its `alert` role.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon
        name="alert-circle"
        size={17 * Math.min(textScale, TEXT_VARIANTS.caption.maxScale)}
        color="error"
      />
      <Text role="alert" variant="caption" weight="medium" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 }, message: { flex: 1 } });
