import { View } from 'react-native';
import type { Template } from '../../domain/records/template';
import { t } from '../../i18n/translate';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme/theme';
import { TemplateBadge } from '../templates/TemplateBadge';

/** Below this size, in points, the word "Off" does not fit. */
const MIN_LABELLED_SIZE = 30;

interface CycleTileProps {
  /** Undefined for a day off. */
  template: Pick<Template, 'colour' | 'icon'> | undefined;
  size: number;
}

export function CycleTile({ template, size }: CycleTileProps) {
  const styles = useStyles();
  if (template) return <TemplateBadge template={template} size={size} />;
  return (
    <View style={[styles.dayOff, { width: size, height: size, borderRadius: size * 0.3 }]}>
      {size >= MIN_LABELLED_SIZE && (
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
