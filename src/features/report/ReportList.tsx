import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { LeaveRow, Report, SessionRow } from '../../domain/pay/report';
import type { LocalDate } from '../../domain/time/localDate';
import { isLongerThanYear } from '../../domain/time/reportRange';
import { t } from '../../i18n/translate';
import { Divider } from '../../ui/ListCard';
import { Section } from '../../ui/Section';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { useFormatter } from '../../ui/useFormatter';
import { LeaveListRow, SessionListRow, type RowFormat } from './ReportRows';

type ListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'row'; key: string; row: SessionRow | LeaveRow; isFirst: boolean; isLast: boolean };

const getRecord = (row: SessionRow | LeaveRow) => ('session' in row ? row.session : row.leave);

/** A heading and `rows`, newest first. */
function listGroup(title: string, rows: readonly (SessionRow | LeaveRow)[]): ListItem[] {
  if (rows.length === 0) return [];
  const items = [...rows].reverse().map((row, index): ListItem => ({
    type: 'row',
    key: getRecord(row).id,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return [{ type: 'heading', key: title, title }, ...items];
}

function ListCell({ item, format }: { item: ListItem; format: RowFormat }) {
  const styles = useStyles();
  if (item.type === 'heading') {
    return (
      <View style={styles.heading}>
        <Section title={item.title} />
      </View>
    );
  }
  const { row, isFirst, isLast } = item;
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider isInset />}
      {'session' in row ? (
        <SessionListRow row={row} format={format} />
      ) : (
        <LeaveListRow row={row} format={format} />
      )}
    </View>
  );
}

interface ReportListProps {
  /** Null while there is none to show. */
  report: Report | null;
  header: ReactElement;
  padding: ViewStyle;
}

/** The sessions and the leave of `report`, which scroll together with `header`. */
export function ReportList({ report, header, padding }: ReportListProps) {
  const { formatDate } = useFormatter();
  const { items, format } = useMemo(() => {
    const { sessionRows = [], leaveRows = [] } = report ?? {};
    const workplaceIds = new Set(
      [...sessionRows, ...leaveRows].map((row) => getRecord(row).workplaceId),
    );
    const hasYear = report !== null && isLongerThanYear(report.range);
    return {
      items: [
        ...listGroup(t('report.sessionCount', { count: sessionRows.length }), sessionRows),
        ...listGroup(t('report.leaveCount', { count: leaveRows.length }), leaveRows),
      ],
      format: {
        formatRowDate: (date: LocalDate) => formatDate(date, hasYear ? 'dayMonthYear' : 'short'),
        hasWorkplaceName: workplaceIds.size > 1,
      },
    };
  }, [formatDate, report]);

  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <ListCell item={item} format={format} />}
      ListHeaderComponent={header}
      contentContainerStyle={padding}
      // Another range replaces every row, so there is no position to maintain.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingBottom: SPACING.sm },
  cell: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: {
    marginBottom: SPACING.md,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
