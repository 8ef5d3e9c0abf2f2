import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../layout/useLayout';
import { Text } from '../Text';
import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { ModalLayer } from './ModalLayer';
import { Overlay } from './OverlayHost';

interface DialogProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** A field's state must live inside `children`, or its cursor jumps while typing. */
  children: ReactNode;
}

/** Open while it is mounted. It stays above the keyboard, so it may hold text fields. */
export function Dialog({ title, message, onClose, children }: DialogProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { isNarrow, isLargeText } = useLayout();
  // Either margin differs from the screen's, so that the dialog's edges stand apart from the cards'.
  const margin = isNarrow || isLargeText ? SPACING.sm : SPACING.xxl;
  return (
    <Overlay>
      <ModalLayer label={title} onDismiss={onClose}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingHorizontal: margin }]}
        >
          <View
            style={[
              styles.dialog,
              { marginTop: top + SPACING.sm, marginBottom: bottom + SPACING.sm },
            ]}
          >
            <ScrollView
              keyboardShouldPersistTaps="handled"
              bounces={false}
              contentContainerStyle={styles.content}
            >
              <View style={styles.texts}>
                <Text role="heading" variant="figure">
                  {title}
                </Text>
                {message && <Text color="textSecondary">{message}</Text>}
              </View>
              {children}
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </ModalLayer>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.hero,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.xxl },
  texts: { gap: SPACING.sm },
}));
