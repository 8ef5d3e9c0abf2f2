import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { AcquisitionOutcome } from '../../commands/acquirePro';
import { t } from '../../i18n/translate';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/metrics';

const APPEARANCES: Record<AcquisitionOutcome, { icon: IconName; color: ColorName }> = {
  owned: { icon: 'check-decagram', color: 'statusRunning' },
  pending: { icon: 'timer-sand', color: 'statusBreak' },
  cancelled: { icon: 'information-outline', color: 'primary' },
  notPurchased: { icon: 'account-search-outline', color: 'primary' },
  refunded: { icon: 'cash-refund', color: 'primary' },
  refused: { icon: 'credit-card-off-outline', color: 'error' },
  timeout: { icon: 'clock-alert-outline', color: 'statusBreak' },
  storeUnavailable: { icon: 'cloud-off-outline', color: 'statusBreak' },
};

/** The footer does not scroll, so its text must leave room for the buttons. */
const MAX_TEXT_SCALE = 1.3;

export function PurchaseStatus({ outcome }: { outcome: AcquisitionOutcome }) {
  const title = t(`upgrade.outcomes.${outcome}.title`);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View accessible role="alert" style={styles.status}>
      <IconTile {...APPEARANCES[outcome]} />
      <View style={styles.texts}>
        <Text weight="semibold" maxScale={MAX_TEXT_SCALE}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" maxScale={MAX_TEXT_SCALE}>
          {t(`upgrade.outcomes.${outcome}.message`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  texts: { flex: 1 },
});
