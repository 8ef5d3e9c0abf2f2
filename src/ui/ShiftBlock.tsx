import { StyleSheet, View } from 'react-native';
import type { InstantRange } from '../domain/time/instant';
import { toLocalDate, toLocalTime } from '../domain/time/zonedTime';
import type { ShiftIdentity } from '../i18n/shiftIdentity';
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

interface ShiftBlockProps {
  range: InstantRange;
  identity: Pick<ShiftIdentity, 'name' | 'colour' | 'icon'>;
  /** In points. The text shrinks, and then shortens, to fit it. */
  width: number;
  /** Allows one more line, for a start and an end that do not fit side by side. */
  canGrow?: boolean;
}

/** The whole name, then its first word. */
export function listNameTexts(name: string): string[] {
  const firstWord = name.replace(/\s.*/, '');
  return firstWord.length >= MIN_WORD_LENGTH ? [name, firstWord] : [name];
}

/**
 * A planned shift in a calendar cell. It is hidden from screen readers, because the cell around it
 * carries the label.
 */
export function ShiftBlock({ range, identity, width, canGrow }: ShiftBlockProps) {
  const { getShiftColor } = useTheme();
  const { formatCompactTime, timezone } = useFormatter();
  const color = getShiftColor(identity.colour);
  const text = { width: width - HORIZONTAL_INSET, color };

  function listTimeLines({ startAt, endAt }: InstantRange): string[][] {
    const startText = formatCompactTime(toLocalTime(startAt, timezone));
    const endText = formatCompactTime(toLocalTime(endAt, timezone));
    const rangeText = `${startText}–${endText}`;
    return canGrow && !fitText([rangeText], text.width, DETAIL_FONT_SIZE)
      ? [[`${startText}–`, startText], [endText]]
      : [[rangeText, startText]];
  }

  const isOvernight = toLocalDate(range.endAt, timezone) > toLocalDate(range.startAt, timezone);
  const names = listNameTexts(identity.name);
  const detailLines = listTimeLines(range);
  const height = SHIFT_BLOCK_HEIGHT + (detailLines.length - 1) * FITTED_LINE_HEIGHT;

  return (
    <View aria-hidden style={[styles.block, { width, height, borderColor: color }]}>
      {fitText(names, text.width, NAME_FONT_SIZE) ? (
        <FittedText {...text} candidates={names} weight="semibold" maxFontSize={NAME_FONT_SIZE} />
      ) : (
        <Icon name={toIconName(identity.icon)} size={14} tint={color} />
      )}
      {detailLines.map((candidates, index) => (
        <FittedText key={index} {...text} candidates={candidates} maxFontSize={DETAIL_FONT_SIZE} />
      ))}
      {isOvernight && (
        <View style={[styles.mark, { backgroundColor: color }]}>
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
