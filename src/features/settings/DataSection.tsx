import { router } from 'expo-router';
import { t } from '../../i18n/translate';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { BackupRow } from '../backup/BackupRow';
import { DeleteAllRow } from '../backup/DeleteAllRow';
import { RestoreRow } from '../backup/RestoreRow';

export function DataSection() {
  return (
    <Section title={t('backup.title')}>
      <ListCard>
        <BackupRow />
        <RestoreRow />
        <ListRow
          title={t('privacy.title')}
          subtitle={t('privacy.hint')}
          leading={<IconTile icon="shield-lock-outline" />}
          onPress={() => router.navigate('/privacy')}
        />
        <DeleteAllRow />
      </ListCard>
    </Section>
  );
}
