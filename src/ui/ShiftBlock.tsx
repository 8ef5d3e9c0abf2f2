import { StyleSheet, View } from 'react-native';
import type { InstantRange } from '../domain/time/instant';
import { MINUTES_PER_HOUR } from '../domain/time/units';
import { toLocalDate, toLocalTime } from '../domain/time/zonedTime';
import { formatHours } from '../i18n/durations';
import type { ShiftIdentity } from '../i18n/shiftIdentity';
import { t } from '../i18n/translate';
import { fitText } from './fitText';
import { FITTED_LINE_HEIGHT, FittedText } from './FittedText';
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
const DETAIL_FONT_SIZE = 11;
/** A shorter first word, as in `My workplace` or `St Mary's`, names nothing. */
const MIN_WORD_LENGTH = 3;
const NEXT_DAY_MARK = '+1';

type ShiftBlockProps = {
  identity: Pick<ShiftIdentity, 'name' | 'colour' | 'icon'>;
  /** In points. The text shrinks, and then shortens, to fit it. */
  width: number;
  /** Allows one more line, for a start and an end that do not fit side by side. */
  canGrow?: boolean;
} & ({ kind: 'planned'; range: InstantRange } | { kind: 'worked'; paidMin: number });

/** The whole name, then its first word. */
export function listNameTexts(name: string): string[] {
  const firstWord = name.replace(/\s.*/, '');
  return firstWord.length >= MIN_WORD_LENGTH ? [name, firstWord] : [name];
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
  const { identity, width, canGrow } = props;
  const { colors, getShiftColor } = useTheme();
  const { formatCompactTime, timezone } = useFormatter();
  const shiftColor = getShiftColor(identity.colour);
  const color = props.kind === 'worked' ? colors.onAccent : shiftColor;
  const text = { width: width - HORIZONTAL_INSET, color };

  function listTimeLines({ startAt, endAt }: InstantRange): string[][] {
    const startText = formatCompactTime(toLocalTime(startAt, timezone));
    const endText = formatCompactTime(toLocalTime(endAt, timezone));
    const rangeText = `${startText}–${endText}`;
    return canGrow && !fitText([rangeText], text.width, DETAIL_FONT_SIZE)
      ? [[`${startText}–`, startText], [endText]]
      : [[rangeText, startText]];
  }

  const isOvernight =
    props.kind === 'planned' &&
    toLocalDate(props.range.endAt, timezone) > toLocalDate(props.range.startAt, timezone);
  const names = listNameTexts(identity.name);
  const detailLines =
    props.kind === 'planned' ? listTimeLines(props.range) : [listDurationTexts(props.paidMin)];
  const height = SHIFT_BLOCK_HEIGHT + (detailLines.length - 1) * FITTED_LINE_HEIGHT;

  return (
    <View
      aria-hidden
      style={[
        styles.block,
        { width, height, borderColor: shiftColor },
        props.kind === 'worked' && { backgroundColor: shiftColor },
      ]}
    >
      {fitText(names, text.width, NAME_FONT_SIZE) ? (
        <FittedText {...text} candidates={names} weight="semibold" maxFontSize={NAME_FONT_SIZE} />
      ) : (
        <Icon name={toIconName(identity.icon)} size={14} tint={color} />
      )}
      {detailLines.map((candidates, index) => (
        <FittedText key={index} {...text} candidates={candidates} maxFontSize={DETAIL_FONT_SIZE} />
      ))}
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
