import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

export function AccessLabel({ needsPro }: { needsPro: boolean }) {
  return (
    <View style={styles.label}>
      {needsPro && <Icon name="lock-outline" size={15} color="primary" />}
      <Text variant="caption" weight="semibold" color={needsPro ? 'primary' : 'statusRunning'}>
        {t(needsPro ? 'wearables.guide.pro' : 'wearables.guide.free')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
