import { useState } from 'react';
import { t } from '../../i18n/translate';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { DeleteAllDialog } from './DeleteAllDialog';

export function DeleteAllRow() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('backup.deleteAll.label')}
        titleColor="error"
        leading={<IconTile icon="trash-can-outline" color="error" />}
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAllDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
