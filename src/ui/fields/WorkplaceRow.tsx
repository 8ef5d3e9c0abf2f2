import { router } from 'expo-router';
import type { Workplace } from '../../domain/records/workplace';
import { t } from '../../i18n/translate';
import { IconTile } from '../IconTile';
import { ListCard } from '../ListCard';
import { ActionRow, ListRow } from '../ListRow';
import type { Option } from '../overlays/OptionSheet';
import { SelectRow } from './SelectRow';

export function toWorkplaceOption({ id, name, colour }: Workplace): Option<string> {
  return {
    value: id,
    label: name,
    leading: <IconTile icon="briefcase-outline" storedColour={colour} />,
  };
}

interface WorkplaceRowProps {
  workplaces: readonly Workplace[];
  /** Null when saving will create the first workplace. */
  value: string | null;
  onChange: (workplaceId: string) => void;
}

/** An archived workplace is offered only while it is the chosen one. */
export function WorkplaceRow({ workplaces, value, onChange }: WorkplaceRowProps) {
  if (value === null)
    return <ListRow title={t('common.workplace')} value={t('common.defaultWorkplaceName')} />;
  const options = workplaces
    .filter(({ id, archived }) => !archived || id === value)
    .map(toWorkplaceOption);
  return (
    <SelectRow label={t('common.workplace')} options={options} value={value} onChange={onChange}>
      <ListCard>
        <ActionRow label={t('workplaces.add')} onPress={() => router.navigate('/workplaces/new')} />
      </ListCard>
    </SelectRow>
  );
}
