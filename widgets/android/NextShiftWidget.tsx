import { FlexWidget } from 'react-native-android-widget';
import type { ShiftCard } from '../../src/domain/wearables/snapshot';
import { CARD_COLOURS, type ColourScheme } from '../widgetTheme';
import { WidgetFrame, WidgetIcon, WidgetText } from './WidgetParts';

export function NextShiftWidget({ card, scheme }: { card: ShiftCard; scheme: ColourScheme }) {
  const colours = CARD_COLOURS[scheme];
  const description = [card.title, card.name, card.dayText, card.timeRangeText].join(', ');
  return (
    <WidgetFrame url={card.url} description={description} colour={colours.surface}>
      <FlexWidget
        style={{
          width: 'match_parent',
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'space-between',
        }}
      >
        <WidgetText text={card.title} variant="title" colour={colours.textSecondary} />
        <WidgetIcon name={card.icon} colour={card.colour[scheme]} />
      </FlexWidget>
      <FlexWidget>
        <WidgetText text={card.dayText} variant="heading" colour={card.colour[scheme]} />
        <WidgetText text={card.startText} variant="time" colour={colours.text} />
        <WidgetText text={card.endText} variant="caption" colour={colours.textSecondary} />
        <WidgetText text={card.workplaceName} variant="caption" colour={colours.textSecondary} />
      </FlexWidget>
    </WidgetFrame>
  );
}
