import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastOffset } from '../overlays/useToastOffset';
import { MAX_COLUMN_WIDTH, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { StackHeader, type StackHeaderProps } from './StackHeader';
import { useLayout } from './useLayout';

interface StackScreenProps extends StackHeaderProps {
  /** The main buttons. They stay visible, above the keyboard too. */
  footer?: ReactNode;
  /** Lets a `TwoPane` in `children` use a tablet's width, with `footer` under its second pane. */
  isWide?: boolean;
  /** For a lone message, which would otherwise hang above an empty page. */
  isCentered?: boolean;
  children: ReactNode;
}

const WIDE_COLUMN_WIDTH = 1040;

/** A screen above the tabs: a header, scrolling cards and a footer. */
export function StackScreen({ footer, isWide, isCentered, children, ...header }: StackScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();
  const [footerHeight, setFooterHeight] = useState(0);
  const offsetToast = useToastOffset(Boolean(footer));
  const footerInset = Math.max(insets.bottom, SPACING.md);
  const columnStyle = [styles.column, { maxWidth: isWide ? WIDE_COLUMN_WIDTH : MAX_COLUMN_WIDTH }];

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <StackHeader {...header} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.lg}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scrollView}
        contentContainerStyle={[
          columnStyle,
          styles.content,
          { paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom) },
          isCentered && styles.centeredContent,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView onLayout={offsetToast} offset={{ opened: footerInset - SPACING.md }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: footerInset }]}
          >
            <View style={columnStyle}>
              <View style={[styles.buttons, isWide && isTablet && styles.secondPane]}>
                {footer}
              </View>
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollView: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', paddingHorizontal: SPACING.lg },
  content: { gap: SPACING.md, paddingTop: SPACING.xs },
  centeredContent: { flexGrow: 1, justifyContent: 'center', paddingBottom: 96 },
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  buttons: { gap: SPACING.sm },
  secondPane: { alignSelf: 'flex-end', width: '50%', paddingLeft: SPACING.xl / 2 },
}));
