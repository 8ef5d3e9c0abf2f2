import { router } from 'expo-router';
import type { Rotation } from '../../domain/records/rotation';
import type { Template } from '../../domain/records/template';
import { findById } from '../../domain/referenceData';
import { getCycleIndex, getLastDate, hasMissingTemplate } from '../../domain/roster/rotationCycle';
import type { LocalDate } from '../../domain/time/localDate';
import type { Formatter } from '../../i18n/formatter';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { LinkCard } from '../../ui/LinkCard';
import { Text } from '../../ui/Text';
import { useFormatter } from '../../ui/useFormatter';
import { CycleStrip } from './CycleStrip';

function describeStatus(
  rotation: Rotation,
  templates: readonly Template[],
  today: LocalDate,
  { formatDate }: Formatter,
): { text: string; isWarning?: boolean } {
  const lastDate = getLastDate(rotation);
  if (lastDate !== null && lastDate < today) {
    return { text: t('rotations.status.ended', { date: formatDate(lastDate, 'dayMonthYear') }) };
  }
  if (rotation.lastGeneratedDate === null) {
    return { text: t('rotations.status.stopped'), isWarning: true };
  }
  if (hasMissingTemplate(rotation, templates)) {
    return { text: t('rotations.status.missingTemplate'), isWarning: true };
  }
  const index = getCycleIndex(rotation, today);
  return {
    text:
      index === null
        ? t('rotations.status.upcoming', { date: formatDate(rotation.anchorDate, 'dayMonthYear') })
        : t('rotations.status.running', { day: index + 1, count: rotation.days.length }),
  };
}

export function RotationCard({ rotation, today }: { rotation: Rotation; today: LocalDate }) {
  const { templates } = useReferenceData();
  const status = describeStatus(rotation, templates, today, useFormatter());
  return (
    <LinkCard
      label={t('common.labelWithValue', { label: rotation.name, value: status.text })}
      onPress={() => router.navigate({ pathname: '/rotations/[id]', params: { id: rotation.id } })}
      titles={
        <>
          <Text variant="heading">{rotation.name}</Text>
          <Text variant="caption" color={status.isWarning ? 'statusBreak' : 'textSecondary'}>
            {status.text}
          </Text>
        </>
      }
    >
      <CycleStrip templates={rotation.days.map((id) => findById(templates, id))} />
    </LinkCard>
  );
}
