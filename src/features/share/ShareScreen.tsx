import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ComponentRef } from 'react';
import type { View } from 'react-native';
import { z } from 'zod';
import { shareCalendarFile, sharePicture } from '../../commands/shareRoster';
import { dateField } from '../../domain/records/fields';
import {
  isShareRangeTooLong,
  SHARE_FORMATS,
  type ShareFormat,
} from '../../domain/share/shareRange';
import { getMonthRange, type DateRange } from '../../domain/time/localDate';
import { t } from '../../i18n/translate';
import { getSharedShifts, type ShareParams } from '../../queries/getSharedShifts';
import { useAppQuery } from '../../state/useAppQuery';
import { useCommand } from '../../state/useCommand';
import { useToday } from '../../state/useNow';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { StackScreen } from '../../ui/layout/StackScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useLayout } from '../../ui/layout/useLayout';
import { QueryView } from '../../ui/QueryView';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { useCalendarFilter } from '../calendar/useCalendarFilter';
import { ProGate } from '../upgrade/ProGate';
import { CalendarFilePreview } from './CalendarFilePreview';
import { RosterPicture } from './RosterPicture';
import { ShareOptions } from './ShareOptions';

const rangeSchema = z
  .object({ fromDate: dateField, toDate: dateField })
  .refine(({ fromDate, toDate }) => fromDate <= toDate);

interface ShareFormProps {
  initialRange: DateRange;
  initialFilterId: string;
}

function ShareForm({ initialRange, initialFilterId }: ShareFormProps) {
  // An upright tablet has room for a larger preview under the fields.
  const isWide = useLayout().isTabletLandscape;
  const [format, setFormat] = useState<ShareFormat>('picture');
  const [options, setOptions] = useState({ range: initialRange, includesNotes: false });
  const filterState = useCalendarFilter(initialFilterId);
  const params: ShareParams = { ...options, filter: filterState.filter };
  const isTooLong = isShareRangeTooLong(params.range, format);
  // The result carries its `params`, because the previous one stays on screen while the next loads.
  const query = useAppQuery(['sharedShifts', params, isTooLong], async (context) =>
    isTooLong ? null : { ...params, shifts: await getSharedShifts(context, params) },
  );
  const pictureRef = useRef<ComponentRef<typeof View>>(null);
  const share = useCommand((context) =>
    format === 'picture'
      ? sharePicture(context, { range: params.range, view: pictureRef })
      : shareCalendarFile(context, params),
  );

  function renderPreview(preview: typeof query.data) {
    if (isTooLong) {
      return (
        <EmptyState icon="calendar-alert-outline" title={t('share.tooLongTitle')}>
          {!isShareRangeTooLong(params.range, 'calendarFile') && (
            <Button
              variant="tonal"
              label={t('share.useCalendarFile')}
              onPress={() => setFormat('calendarFile')}
            />
          )}
        </EmptyState>
      );
    }
    if (!preview || isShareRangeTooLong(preview.range, format)) return null;
    const { range, filter, shifts } = preview;
    if (shifts.length === 0) {
      return (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('share.empty.title')}
          message={t('share.empty.message')}
        />
      );
    }
    const isFiltered = (filter.workplaceId ?? filter.calendarId) !== null;
    return format === 'picture' ? (
      <RosterPicture ref={pictureRef} range={range} shifts={shifts} isFiltered={isFiltered} />
    ) : (
      <CalendarFilePreview shifts={shifts} />
    );
  }

  const fields = (
    <>
      <SegmentedControl
        label={t('share.format')}
        options={SHARE_FORMATS.map((value) => ({ value, label: t(`share.formats.${value}`) }))}
        value={format}
        onChange={setFormat}
      />
      <Section footnote={t('share.privacy')}>
        <ShareOptions
          value={options}
          filterState={filterState}
          rangeError={isTooLong ? t(`share.tooLong.${format}`) : undefined}
          onChange={setOptions}
        />
      </Section>
    </>
  );
  const previewView = <QueryView query={query}>{renderPreview}</QueryView>;

  return (
    <StackScreen
      isWide={isWide}
      exit="close"
      title={t('share.title')}
      footer={
        <Button
          icon="export-variant"
          label={t(`share.actions.${format}`)}
          isDisabled={isTooLong || !query.data?.shifts.length}
          isLoading={share.isPending}
          onPress={() => {
            if (!query.isPlaceholderData) share.run();
          }}
        />
      }
    >
      {isWide ? (
        <TwoPane primary={fields} secondary={previewView} />
      ) : (
        <>
          {fields}
          {previewView}
        </>
      )}
    </StackScreen>
  );
}

export function ShareScreen() {
  const today = useToday();
  const routeParams = useLocalSearchParams();
  const range = rangeSchema.safeParse(routeParams).data ?? getMonthRange(today);
  const filterId = z.string().catch('').parse(routeParams.filterId);
  return (
    <ProGate
      path={`/share?fromDate=${range.fromDate}&toDate=${range.toDate}&filterId=${encodeURIComponent(filterId)}`}
    >
      <ShareForm initialRange={range} initialFilterId={filterId} />
    </ProGate>
  );
}
