import { View } from 'react-native';
import type { Template } from '../../domain/records/template';
import { t } from '../../i18n/translate';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/theme';
import { TemplateBadge } from '../templates/TemplateBadge';

interface CycleTileProps {
  /** Undefined for a day off. */
  template: Pick<Template, 'colour' | 'icon'> | undefined;
  size: number;
  /** Writes "Off" on a day off, which is otherwise blank. */
  hasOffLabel?: boolean;
}

export function CycleTile({ template, size, hasOffLabel }: CycleTileProps) {
  const styles = useStyles();
  if (template) return <TemplateBadge template={template} size={size} />;
  return (
    <View style={[styles.dayOff, { width: size, height: size, borderRadius: size * 0.3 }]}>
      {hasOffLabel && (
        <Text variant="caption" color="textSecondary" maxScale={1.15}>
          {t('common.dayOff')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dayOff: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
}));
