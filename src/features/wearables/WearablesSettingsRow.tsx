import { router } from 'expo-router';
import { t } from '../../i18n/translate';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

export function WearablesSettingsRow() {
  return (
    <ListRow
      title={t('wearables.guide.title')}
      subtitle={t('wearables.guide.rowHint')}
      leading={<IconTile icon="watch" />}
      onPress={() => router.navigate('/wearables')}
    />
  );
}
