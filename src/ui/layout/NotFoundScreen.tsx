import { router } from 'expo-router';
import { t } from '../../i18n/translate';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { StackScreen } from './StackScreen';

export function NotFoundScreen() {
  return (
    <StackScreen>
      <EmptyState
        icon="file-question-outline"
        title={t('common.errors.notFoundTitle')}
        message={t('common.errors.notFound')}
      >
        <Button
          variant="tonal"
          label={t('common.errors.goHome')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </StackScreen>
  );
}
