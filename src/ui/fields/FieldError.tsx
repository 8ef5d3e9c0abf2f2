import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { getInputErrorMessage } from '../../i18n/inputErrors';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** `error` is an `InputErrorCode` or a translated message. */
export function FieldError({ error }: { error: string | undefined }) {
  const message = error && getInputErrorMessage(error);
  // VoiceOver and TalkBack do not announce a new element for its `alert` role.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={17} color="error" />
      <Text role="alert" variant="caption" weight="medium" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 6 }, message: { flex: 1 } });
