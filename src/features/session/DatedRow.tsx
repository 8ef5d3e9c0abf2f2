import { StyleSheet, View } from 'react-native';
import type { Shift } from '../../domain/records/shift';
import type { InstantRange } from '../../domain/time/instant';
import { toLocalDate } from '../../domain/time/zonedTime';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { useToday } from '../../state/useNow';
import { useReferenceData } from '../../state/useSharedData';
import { Icon } from '../../ui/Icon';
import { ROW_STYLE } from '../../ui/ListRow';
import { ShiftBadge } from '../../ui/ShiftBadge';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useFormatter } from '../../ui/useFormatter';

interface DatedRowProps {
  /** A shift, or a session with the `templateId` of its shift. */
  item: InstantRange & Pick<Shift, 'workplaceId' | 'templateId'>;
  kind: 'planned' | 'worked';
  hasChevron?: boolean;
  onPress: () => void;
}

/** A row with the day, the times and the name of a shift or a session. */
export function DatedRow({ item, kind, hasChevron, onPress }: DatedRowProps) {
  const identity = getShiftIdentity(item, useReferenceData());
  const { formatRelativeDate, formatTimeRange, timezone } = useFormatter();
  const date = formatRelativeDate(toLocalDate(item.startAt, timezone), useToday());
  const times = formatTimeRange(item);
  return (
    <Touchable
      label={[date, times, identity.description].join(', ')}
      onPress={onPress}
      style={[ROW_STYLE, styles.row]}
    >
      <ShiftBadge identity={identity} kind={kind} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text weight="semibold">{date}</Text>
          <Text weight="semibold" style={styles.times}>
            {times}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {identity.description}
        </Text>
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="textSecondary" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  chevron: { marginHorizontal: -6 },
  times: { maxWidth: '100%' },
  texts: { flex: 1, gap: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
