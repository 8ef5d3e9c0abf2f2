import { FlexWidget, type HexColor } from 'react-native-android-widget';
import type { WeekCard, DayTile } from '../../src/domain/wearables/snapshot';
import { CARD_COLOURS, type ColourScheme } from '../widgetTheme';
import { WidgetFrame, WidgetIcon, WidgetText } from './WidgetParts';

const ROW_STYLE = { width: 'match_parent', flexDirection: 'row', flexGap: 6 } as const;
/** Android shares out only the space beyond each child's own width, so equal columns start at 0. */
const COLUMN_STYLE = { width: 0, flex: 1 } as const;

function DayColumn({ day: { label, work }, scheme }: { day: DayTile; scheme: ColourScheme }) {
  const colours = CARD_COLOURS[scheme];
  const colour = (work?.colour[scheme] ?? colours.surfaceVariant) as HexColor;
  const isPlanned = work?.isWorked === false;
  return (
    <FlexWidget style={{ ...COLUMN_STYLE, alignItems: 'center', flexGap: 4 }}>
      <WidgetText text={label} variant="label" colour={colours.textSecondary} />
      <FlexWidget
        style={{
          width: 'match_parent',
          height: 38,
          alignItems: 'center',
          justifyContent: 'center',
          borderRadius: 11,
          ...(isPlanned ? { borderWidth: 1, borderColor: colour } : { backgroundColor: colour }),
        }}
      >
        {work && <WidgetIcon name={work.icon} colour={isPlanned ? colour : colours.surface} />}
      </FlexWidget>
    </FlexWidget>
  );
}

export function WeekWidget({ card, scheme }: { card: WeekCard; scheme: ColourScheme }) {
  const colours = CARD_COLOURS[scheme];
  const description = [
    ...card.figures.map(({ label, value }) => `${label} ${value}`),
    ...card.days.map((day) => day.description),
  ].join('. ');
  return (
    <WidgetFrame url={card.url} description={description} colour={colours.surface}>
      <FlexWidget style={ROW_STYLE}>
        {card.figures.map(({ label, value }) => (
          <FlexWidget key={label} style={COLUMN_STYLE}>
            <WidgetText text={label} variant="caption" colour={colours.textSecondary} />
            <WidgetText text={value} variant="figure" colour={colours.text} />
          </FlexWidget>
        ))}
      </FlexWidget>
      <FlexWidget style={ROW_STYLE}>
        {card.days.map((day) => (
          <DayColumn key={day.description} day={day} scheme={scheme} />
        ))}
      </FlexWidget>
    </WidgetFrame>
  );
}
