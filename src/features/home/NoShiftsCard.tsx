import { router } from 'expo-router';
import { View } from 'react-native';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { EmptyState } from '../../ui/EmptyState';
import { Icon } from '../../ui/Icon';
import { ShiftBadge } from '../../ui/ShiftBadge';
import { RADIUS, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { DAY_SHIFT, NIGHT_SHIFT } from '../onboarding/RosterIllustration';

export function NoShiftsCard() {
  const styles = useStyles();
  const illustration = (
    <View style={styles.illustration}>
      <View style={styles.left}>
        <ShiftBadge identity={DAY_SHIFT} kind="planned" />
      </View>
      <View style={styles.slot}>
        <Icon name="plus" color="textSecondary" />
      </View>
      <View style={styles.right}>
        <ShiftBadge identity={NIGHT_SHIFT} kind="planned" />
      </View>
    </View>
  );
  return (
    <EmptyState
      illustration={illustration}
      title={t('home.empty.title')}
      message={t('home.empty.message')}
    >
      <ButtonRow>
        <Button label={t('home.empty.addShift')} onPress={() => router.navigate('/shift/new')} />
        <Button
          variant="tonal"
          label={t('home.empty.addRotation')}
          onPress={() => router.navigate('/rotations/new')}
        />
      </ButtonRow>
    </EmptyState>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  left: { transform: [{ rotate: '-8deg' }] },
  right: { transform: [{ rotate: '8deg' }] },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 50,
    height: 50,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control + 3,
    borderColor: colors.outline,
  },
}));
