import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from './theme/metrics';
import { createThemedStyles } from './theme/theme';

export function Divider({ isInset = false }: { isInset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

/** A card of rows, with a divider between each two children. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface, overflow: 'hidden' },
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: SPACING.lg },
}));
