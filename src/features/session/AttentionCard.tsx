import type { ReactNode } from 'react';
import type { IconName } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import type { ColorName } from '../../ui/theme/colors';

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
      <ListRow leading={<IconTile icon={icon} color={color} />} title={title} subtitle={message} />
      {children}
    </ListCard>
  );
}
