import { ActivityIndicator } from 'react-native';
import { t } from '../../i18n/translate';
import { EmptyState } from '../../ui/EmptyState';
import { useTheme } from '../../ui/theme/theme';

/** The native indicator keeps turning while the calculation occupies the JavaScript thread. */
export function CalculatingCard() {
  const { colors } = useTheme();
  return (
    <EmptyState
      illustration={
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} />
      }
      title={t('report.calculating')}
    />
  );
}
