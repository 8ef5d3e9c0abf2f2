import { t } from '../../i18n/translate';
import type { Services } from '../../services/services';
import { Button } from '../../ui/Button';

interface DatabaseFailureScreenProps {
  services: Services;
  error: unknown;
  onRetry: () => Promise<void>;
}

export function DatabaseFailureScreen({ error, onRetry }: DatabaseFailureScreenProps) {
  return <Button label={`${t('common.retry')} ${String(error)}`} onPress={() => void onRetry()} />;
}
