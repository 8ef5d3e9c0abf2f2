import { ScrollView, View } from 'react-native';
import { TabFrame, useTabPadding } from '../../ui/layout/TabScreen';
import { useLayout } from '../../ui/layout/useLayout';
import { MAX_COLUMN_WIDTH, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { ProOverview } from './ProOverview';
import { PurchaseActions } from './PurchaseActions';

/** Upgrade in place of a locked tab, so that the other tabs stay one tap away. */
export function UpgradeTab() {
  const styles = useStyles();
  const { isTablet, isTabletLandscape } = useLayout();
  const columnStyle = [useTabPadding(), !isTabletLandscape && styles.column];
  return (
    <TabFrame>
      <ScrollView contentContainerStyle={[columnStyle, styles.content]}>
        <ProOverview />
      </ScrollView>
      <View style={styles.footer}>
        <View style={[columnStyle, styles.footerColumn, !isTablet && styles.phoneFooterColumn]}>
          <View style={[styles.actions, isTabletLandscape && styles.secondPane]}>
            <PurchaseActions closesOnUnlock />
          </View>
        </View>
      </View>
    </TabFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  content: { flexGrow: 1, justifyContent: 'center' },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  footerColumn: { paddingTop: SPACING.md },
  phoneFooterColumn: { paddingBottom: SPACING.xs },
  actions: { gap: SPACING.xs },
  secondPane: { alignSelf: 'flex-end', width: '50%', paddingLeft: SPACING.xl / 2 },
}));
