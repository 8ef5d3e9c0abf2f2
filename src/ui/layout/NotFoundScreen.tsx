import { t } from '../../i18n/translate';
import { MessageScreen } from './MessageScreen';

export function NotFoundScreen() {
  return (
    <MessageScreen
      icon="file-question-outline"
      title={t('common.errors.notFoundTitle')}
      message={t('common.errors.notFound')}
    />
  );
}
