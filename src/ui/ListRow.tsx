import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { useLayout } from './layout/useLayout';
import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { SPACING } from './theme/metrics';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  titleColor?: ColorName;
  /** An element styles itself, and then `accessibilityLabel` must say what it shows. */
  subtitle?: ReactNode;
  /** Usually an `IconTile` or a `ShiftBadge`. With it, the title is semibold. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** An element at the end of the row, in place of `value`. */
  trailing?: ReactNode;
}

/** At large text sizes `value` and `trailing` move under the title. */
export function RowContent({
  title,
  titleColor,
  subtitle,
  leading,
  value,
  trailing,
}: RowContentProps) {
  const { isLargeText } = useLayout();
  return (
    <>
      {leading}
      <View style={isLargeText ? styles.stackedBody : styles.body}>
        <View style={isLargeText ? styles.stackedTitles : styles.titles}>
          <Text weight={leading ? 'semibold' : 'regular'} color={titleColor}>
            {title}
          </Text>
          {typeof subtitle === 'string' ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </View>
        {value !== undefined && (
          <Text
            color="textSecondary"
            align={isLargeText ? undefined : 'right'}
            style={!isLargeText && styles.value}
          >
            {value}
          </Text>
        )}
        {trailing}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** The default is the title, subtitle and value, joined by commas. */
  accessibilityLabel?: string;
  hasChevron?: boolean;
}

export function ListRow({
  onPress,
  accessibilityLabel,
  hasChevron = true,
  ...content
}: ListRowProps) {
  if (!onPress) {
    return (
      <View style={ROW_STYLE}>
        <RowContent {...content} />
      </View>
    );
  }
  const texts = [content.title, content.subtitle, content.value].filter(
    (text) => typeof text === 'string',
  );
  return (
    <Touchable label={accessibilityLabel ?? texts.join(', ')} onPress={onPress} style={ROW_STYLE}>
      <RowContent {...content} />
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </View>
      )}
    </Touchable>
  );
}

interface ActionRowProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
  onPress: () => void;
}

/** A row that acts at once, such as "Add break". */
export function ActionRow({ label, icon = 'plus', color = 'primary', onPress }: ActionRowProps) {
  return (
    <Touchable label={label} onPress={onPress} style={ROW_STYLE}>
      <Icon name={icon} size={20} color={color} />
      <Text weight="semibold" color={color} style={styles.titles}>
        {label}
      </Text>
    </Touchable>
  );
}

export const ROW_STYLE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  minHeight: 54,
  paddingHorizontal: SPACING.lg,
  paddingVertical: 10,
} as const;

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stackedBody: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  titles: { flex: 1, gap: 1 },
  stackedTitles: { alignSelf: 'stretch' },
  value: { maxWidth: '60%' },
  chevron: { marginHorizontal: -SPACING.xs },
});
