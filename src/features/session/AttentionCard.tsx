import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import type { ColorName } from '../../ui/theme/colors';
import { SPACING } from '../../ui/theme/metrics';

interface AttentionCardProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
  children: ReactNode;
}

/** As `Notice`, but followed by the rows of the records that it concerns. */
export function AttentionCard({ icon, color, title, message, children }: AttentionCardProps) {
  return (
    <ListCard>
      <View style={styles.header}>
        <ListRow
          leading={<IconTile icon={icon} color={color} />}
          title={title}
          subtitle={message}
        />
      </View>
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
