import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/translate';
import { IconButton } from '../IconButton';
import { useToastOffset } from '../overlays/useToastOffset';
import { Text } from '../Text';
import { MAX_COLUMN_WIDTH, MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { goBack } from './goBack';

interface StackScreenProps {
  title?: string;
  /** `close` for a task that ends, such as a review; `back` for a level of a hierarchy. */
  exit?: 'back' | 'close';
  /** An `IconButton` or an `OverflowMenu`. */
  action?: ReactNode;
  /** The main buttons. They stay visible, above the keyboard too. */
  footer?: ReactNode;
  /** Lets a `TwoPane` in `children` use a tablet's width. */
  isWide?: boolean;
  children: ReactNode;
}

const WIDE_COLUMN_WIDTH = 1040;

/** A screen above the tabs: a header, scrolling cards and a footer. */
export function StackScreen({
  title,
  exit = 'back',
  action,
  footer,
  isWide,
  children,
}: StackScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const offsetToast = useToastOffset(Boolean(footer));
  const footerInset = Math.max(insets.bottom, SPACING.md);
  const contentStyle = {
    maxWidth: isWide ? WIDE_COLUMN_WIDTH : MAX_COLUMN_WIDTH,
    paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom),
  };

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.header}>
        <IconButton
          icon={exit === 'close' ? 'close' : 'chevron-left'}
          size={exit === 'close' ? 24 : 28}
          label={t(`common.${exit}`)}
          onPress={goBack}
        />
        {Boolean(title) && (
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={2}
            maxScale={1.4}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <View style={styles.action}>{action}</View>
      </View>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.lg}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView onLayout={offsetToast} offset={{ opened: footerInset - SPACING.md }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: footerInset }]}
          >
            <View style={styles.footerContent}>{footer}</View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
  scrollView: { flex: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  footerContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
}));
