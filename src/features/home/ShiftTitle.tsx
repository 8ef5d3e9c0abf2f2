import { StyleSheet, View } from 'react-native';
import type { Shift } from '../../domain/records/shift';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { useReferenceData } from '../../state/useSharedData';
import { Icon, toIconName } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme';

/** The icon and the name of a shift, in a hero card. */
export function ShiftTitle(shift: Pick<Shift, 'workplaceId' | 'templateId'>) {
  const { getShiftColor } = useTheme();
  const { icon, colour, description } = getShiftIdentity(shift, useReferenceData());
  return (
    <View style={styles.title}>
      <Icon name={toIconName(icon)} size={20} tint={getShiftColor(colour)} />
      <Text weight="medium" maxScale={1.5} style={styles.text}>
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  text: { flexShrink: 1 },
});
