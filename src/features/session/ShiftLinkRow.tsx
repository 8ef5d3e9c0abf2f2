import type { Shift } from '../../domain/records/shift';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { SelectRow } from '../../ui/fields/SelectRow';
import { IconTile } from '../../ui/IconTile';
import type { Option } from '../../ui/overlays/OptionSheet';
import { ShiftBadge } from '../../ui/ShiftBadge';
import { useFormatter } from '../../ui/useFormatter';
import type { SessionFormState } from './useSessionForm';

export function ShiftLinkRow({ form }: { form: SessionFormState }) {
  const referenceData = useReferenceData();
  const { formatDate, formatTimeRange } = useFormatter();

  function toOption(shift: Shift): Option<string | null> {
    const identity = getShiftIdentity(shift, referenceData);
    const date = formatDate(shift.date);
    return {
      value: shift.id,
      label: shift.templateId === null ? date : `${date} · ${identity.name}`,
      description: formatTimeRange(shift),
      leading: <ShiftBadge identity={identity} kind="planned" />,
    };
  }

  const noShiftOption = {
    value: null,
    label: t('session.noShift'),
    leading: <IconTile icon="link-variant-off" color="textSecondary" />,
  };
  return (
    <SelectRow
      label={t('session.shift')}
      options={[...form.linkableShifts.map(toOption), noShiftOption]}
      value={form.shift?.id ?? null}
      onChange={(shiftId) => form.changeDraft({ shiftId })}
    />
  );
}
