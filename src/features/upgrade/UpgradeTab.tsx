import { ScrollView, View } from 'react-native';
import { TabFrame, useTabPadding } from '../../ui/layout/TabScreen';
import { useLayout } from '../../ui/layout/useLayout';
import { MAX_COLUMN_WIDTH, SPACING } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';
import { ProOverview, useHasTwoPanes } from './ProOverview';
import { PurchaseActions } from './PurchaseActions';

/** Upgrade in place of a locked tab, so that the other tabs stay one tap away. */
export function UpgradeTab() {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const padding = useTabPadding();
  const hasTwoPanes = useHasTwoPanes();
  return (
    <TabFrame>
      <ScrollView contentContainerStyle={[!hasTwoPanes && styles.column, styles.content, padding]}>
        <ProOverview />
      </ScrollView>
      <View style={styles.footer}>
        <View
          style={[
            padding,
            styles.actions,
            hasTwoPanes ? styles.secondPane : styles.column,
            !isTablet && styles.phoneActions,
          ]}
        >
          <PurchaseActions closesOnUnlock />
        </View>
      </View>
    </TabFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  content: { flexGrow: 1, justifyContent: 'center' },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  actions: { gap: SPACING.xs, paddingTop: SPACING.md },
  secondPane: { alignSelf: 'flex-end', width: '50%', paddingLeft: SPACING.xl / 2 },
  phoneActions: { paddingBottom: SPACING.xs },
}));
