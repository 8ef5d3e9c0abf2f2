import { useState } from 'react';
import { findById } from '../../domain/referenceData';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Chip } from '../../ui/Chip';
import { toWorkplaceOption } from '../../ui/fields/WorkplaceRow';
import { IconTile } from '../../ui/IconTile';
import { OptionSheet, type Option } from '../../ui/overlays/OptionSheet';

interface WorkplaceFilterProps {
  /** Null is all workplaces. */
  value: string | null;
  onChange: (workplaceId: string | null) => void;
}

/** Archived workplaces are offered too, since their past sessions remain. */
export function WorkplaceFilter({ value, onChange }: WorkplaceFilterProps) {
  const { workplaces } = useReferenceData();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('common.workplace');
  const name = findById(workplaces, value)?.name ?? t('common.allWorkplaces');
  const options: Option<string | null>[] = [
    { value: null, label: t('common.allWorkplaces'), leading: <IconTile icon="layers-outline" /> },
    ...workplaces.map(toWorkplaceOption),
  ];
  return (
    <>
      <Chip
        label={name}
        accessibilityLabel={t('common.labelWithValue', { label, value: name })}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
