import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { goBack } from './goBack';
import { useLayout } from './useLayout';

/** The most that the system's text size enlarges a header's title, or a text button in it. */
export const HEADER_MAX_TEXT_SCALE = 1.4;

export interface StackHeaderProps {
  title?: string;
  /** `close` for a task that ends, such as a review; `back` for a level of a hierarchy. */
  exit?: 'back' | 'close';
  /** An `IconButton`, an `OverflowMenu` or a text `Button`. */
  action?: ReactNode;
}

export function StackHeader({ title, exit = 'back', action }: StackHeaderProps) {
  const { isLargeText } = useLayout();
  const [actionWidth, setActionWidth] = useState(MIN_TOUCH_SIZE);
  // Equal sides centre the title. Large text needs the room instead.
  const exitWidth = isLargeText ? MIN_TOUCH_SIZE : actionWidth;
  return (
    <View style={styles.header}>
      <View style={{ width: exitWidth }}>
        <IconButton
          icon={exit === 'close' ? 'close' : 'chevron-left'}
          size={exit === 'close' ? 24 : 28}
          label={t(`common.${exit}`)}
          onPress={goBack}
        />
      </View>
      {Boolean(title) && (
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={2}
          maxScale={HEADER_MAX_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View
        onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}
        style={styles.action}
      >
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
});
