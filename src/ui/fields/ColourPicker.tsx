import { StyleSheet, View } from 'react-native';
import { SHIFT_COLOURS } from '../../domain/shiftColours';
import { t } from '../../i18n/translate';
import { Icon } from '../Icon';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Touchable } from '../Touchable';

const COLOUR_NAMES = Object.keys(SHIFT_COLOURS) as (keyof typeof SHIFT_COLOURS)[];

interface ColourPickerProps {
  /** A stored colour. */
  value: string;
  onChange: (storedColour: string) => void;
}

export function ColourPicker({ value, onChange }: ColourPickerProps) {
  const { getShiftColor } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('common.colour')} style={styles.grid}>
      {COLOUR_NAMES.map((name) => {
        const colour = SHIFT_COLOURS[name].light;
        return (
          <Touchable
            key={name}
            role="radio"
            label={t(`common.colours.${name}`)}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: getShiftColor(colour) }]}>
              {colour === value && <Icon name="check" size={20} color="onAccent" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    width: '20%',
    height: MIN_TOUCH_SIZE + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
