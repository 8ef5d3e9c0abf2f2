import { FlexWidget } from 'react-native-android-widget';
import type { MessageCard } from '../../src/domain/wearables/snapshot';
import { CARD_COLOURS, MESSAGE_ICONS, type ColourScheme } from '../widgetTheme';
import { WidgetFrame, WidgetIcon, WidgetText } from './WidgetParts';

export function MessageWidget({ card, scheme }: { card: MessageCard; scheme: ColourScheme }) {
  const colours = CARD_COLOURS[scheme];
  return (
    <WidgetFrame
      url={card.url}
      description={`${card.title}, ${card.message}`}
      colour={colours.surface}
    >
      <WidgetText text={card.title} variant="title" colour={colours.textSecondary} />
      <FlexWidget style={{ flexGap: 6 }}>
        <WidgetIcon name={MESSAGE_ICONS[card.kind]} colour={colours.primary} />
        <WidgetText text={card.message} variant="heading" colour={colours.text} maxLines={3} />
      </FlexWidget>
    </WidgetFrame>
  );
}
