import { StyleSheet, View } from 'react-native';
import { templates as messages } from '../../i18n/messages/templates';
import { DEFAULT_SHIFT_ICON } from '../../i18n/shiftIdentity';
import { t } from '../../i18n/translate';
import { Icon } from '../../ui/Icon';
import { MIN_TOUCH_SIZE, RADIUS } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { TemplateBadge } from './TemplateBadge';

const ICON_NAMES = Object.keys(messages.icons) as (keyof typeof messages.icons)[];

interface IconPickerProps {
  /** The stored colour of the chosen icon. */
  colour: string;
  value: string | null;
  onChange: (icon: string) => void;
}

export function IconPicker({ colour, value, onChange }: IconPickerProps) {
  return (
    <View role="radiogroup" aria-label={t('templates.icon')} style={styles.grid}>
      {ICON_NAMES.map((icon) => {
        const isSelected = icon === (value ?? DEFAULT_SHIFT_ICON);
        return (
          <Touchable
            key={icon}
            role="radio"
            label={t(`templates.icons.${icon}`)}
            aria-checked={isSelected}
            onPress={() => onChange(icon)}
            style={styles.option}
          >
            {isSelected ? (
              <TemplateBadge template={{ colour, icon }} size={MIN_TOUCH_SIZE} />
            ) : (
              <Icon name={icon} color="textSecondary" />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    width: '20%',
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
