import { router } from 'expo-router';
import { t } from '../../i18n/translate';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import type { IconName } from '../Icon';
import { StackScreen } from './StackScreen';

/** Says why a route has nothing to show, and leads to Home. */
export function MessageScreen(props: { icon: IconName; title: string; message: string }) {
  return (
    <StackScreen isCentered>
      <EmptyState {...props}>
        <Button
          variant="tonal"
          label={t('common.errors.goHome')}
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </StackScreen>
  );
}
