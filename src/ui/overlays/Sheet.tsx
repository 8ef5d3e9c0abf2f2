import BottomSheet, { BottomSheetScrollView, BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/translate';
import { IconButton } from '../IconButton';
import { useLayout } from '../layout/useLayout';
import { Text } from '../Text';
import { MAX_COLUMN_WIDTH, RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { ModalLayer } from './ModalLayer';
import { Overlay } from './OverlayHost';

interface SheetProps {
  title: string;
  /** Beside the title. */
  trailing?: ReactNode;
  onClose: () => void;
  /** True when `children` scroll or swipe by themselves; the sheet then drags only by its handle. */
  hasOwnGestures?: boolean;
  children: ReactNode;
}

const SheetBackground = () => <View style={useStyles().background} />;

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

/** A bottom sheet as tall as its content, open while it is mounted. Text fields need a `Dialog`. */
export function Sheet({ title, trailing, onClose, hasOwnGestures = false, children }: SheetProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useLayout();
  // A vertical scroll view would compete with a list in `children` for its drags.
  const Container = hasOwnGestures ? BottomSheetView : BottomSheetScrollView;
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay>
      <ModalLayer label={title} onDismiss={onClose}>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={!hasOwnGestures}
          maxDynamicContentSize={height - top - SPACING.xxl}
          onClose={onClose}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          style={{ marginHorizontal: Math.max(0, (width - MAX_COLUMN_WIDTH) / 2) }}
        >
          <Container>
            <View style={[styles.content, { paddingBottom: Math.max(bottom, SPACING.lg) }]}>
              <View style={styles.header}>
                <Text role="heading" variant="figure" weight="bold" style={styles.title}>
                  {title}
                </Text>
                {trailing}
                <IconButton
                  icon="close"
                  size={22}
                  color="textSecondary"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
              {children}
            </View>
          </Container>
        </BottomSheet>
      </ModalLayer>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: RADIUS.hero,
    borderTopRightRadius: RADIUS.hero,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingTop: 10, paddingBottom: SPACING.xs },
  handleIndicator: {
    width: 36,
    height: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1, paddingLeft: SPACING.xs },
}));
