import { StyleSheet, View } from 'react-native';
import { getDaysBetween } from '../domain/time/localDate';
import type { InstantRange } from '../domain/time/instant';
import { MINUTES_PER_HOUR } from '../domain/time/units';
import { toLocalDate, toLocalTime } from '../domain/time/zonedTime';
import { formatHours } from '../i18n/durations';
import type { ShiftIdentity } from '../i18n/shiftIdentity';
import { t } from '../i18n/translate';
import { fitText } from './fitText';
import { FittedText } from './FittedText';
import { Icon, toIconName } from './Icon';
import { Text } from './Text';
import { RADIUS } from './theme/metrics';
import { useTheme } from './theme/theme';
import { useFormatter } from './useFormatter';

export const SHIFT_BLOCK_HEIGHT = 34;
const BORDER_WIDTH = 1.25;
/** The borders and the least space between them and the text, in points. */
const HORIZONTAL_INSET = 6;
const NAME_FONT_SIZE = 12;
const NEXT_DAY_MARK = '+1';

type ShiftBlockProps = {
  identity: Pick<ShiftIdentity, 'name' | 'colour' | 'icon'>;
  /** In points. The text shrinks, and then shortens, to fit it. */
  width: number;
} & ({ kind: 'planned'; range: InstantRange } | { kind: 'worked'; paidMin: number });

/** The whole name, then its first word. */
export function listNameTexts(name: string): string[] {
  return [name, name.replace(/\s.*/, '')];
}

/** From the longest form to the shortest: `7h 30`, `7:30`. */
export function listDurationTexts(paidMin: number): string[] {
  const hours = Math.floor(paidMin / MINUTES_PER_HOUR);
  const minutes = paidMin % MINUTES_PER_HOUR;
  const hoursText = t('templates.block.hours', { hours });
  if (hours === 0) return [t('templates.block.minutes', { minutes })];
  if (minutes === 0) return [hoursText];
  return [`${hoursText} ${String(minutes).padStart(2, '0')}`, formatHours(paidMin)];
}

/**
 * A shift or a session in a calendar cell: planned is outlined and worked is filled. It is hidden
 * from screen readers, because the cell around it carries the label.
 */
export function ShiftBlock(props: ShiftBlockProps) {
  const { identity, width } = props;
  const { colors, getShiftColor } = useTheme();
  const { formatCompactTime, timezone } = useFormatter();
  const shiftColor = getShiftColor(identity.colour);
  const color = props.kind === 'worked' ? colors.onAccent : shiftColor;
  const text = { width: width - HORIZONTAL_INSET, color };

  function listTimeTexts({ startAt, endAt }: InstantRange): string[] {
    const startText = formatCompactTime(toLocalTime(startAt, timezone));
    return [`${startText}–${formatCompactTime(toLocalTime(endAt, timezone))}`, startText];
  }

  const isOvernight =
    props.kind === 'planned' &&
    getDaysBetween(
      toLocalDate(props.range.startAt, timezone),
      toLocalDate(props.range.endAt, timezone),
    ) > 0;
  const names = listNameTexts(identity.name);
  const details =
    props.kind === 'planned' ? listTimeTexts(props.range) : listDurationTexts(props.paidMin);

  return (
    <View
      aria-hidden
      style={[
        styles.block,
        { width, borderColor: shiftColor },
        props.kind === 'worked' && { backgroundColor: shiftColor },
      ]}
    >
      {fitText(names, text.width, NAME_FONT_SIZE) ? (
        <FittedText {...text} candidates={names} weight="semibold" maxFontSize={NAME_FONT_SIZE} />
      ) : (
        <Icon name={toIconName(identity.icon)} size={14} tint={color} />
      )}
      <FittedText {...text} candidates={details} />
      {isOvernight && (
        <View style={[styles.mark, { backgroundColor: shiftColor }]}>
          <Text variant="micro" weight="bold" color="onAccent" maxScale={1} style={styles.markText}>
            {NEXT_DAY_MARK}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    height: SHIFT_BLOCK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    borderWidth: BORDER_WIDTH,
  },
  mark: {
    position: 'absolute',
    right: -2,
    bottom: -7,
    paddingHorizontal: 3,
    borderRadius: RADIUS.full,
  },
  markText: { fontSize: 8, lineHeight: 10, fontVariant: ['proportional-nums'] },
});
