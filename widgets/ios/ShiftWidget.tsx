import { HStack, Image, Link, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  padding,
  shapes,
  strokeBorder,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ShiftCard, TimerCard, WeekCard, DayTile } from '../../src/domain/wearables/snapshot';
import type { WidgetProps } from './widgetProps';

/**
 * The layout of all three iOS widgets. Babel turns this function into a string that the widget
 * extension evaluates, so it can use only its parameters and the @expo/ui names.
 */
export function ShiftWidget(props: WidgetProps, environment: WidgetEnvironment) {
  'widget';
  const { card, symbols } = props;
  const scheme = environment.colorScheme ?? 'light';
  const colours = props.colours[scheme];
  // A tinted Home Screen draws every opaque colour alike, which would hide a label on its fill.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const getFill = (colour: string) => (isTinted ? '#FFFFFF33' : colour);
  const getSymbol = (icon: string) => symbols[icon] ?? 'briefcase';
  const createTextStyle = (
    size: number,
    weight: 'regular' | 'semibold' | 'bold',
    colour: string,
  ) => [
    font({ size, weight }),
    monospacedDigit(),
    foregroundStyle(colour),
    lineLimit(1),
    minimumScaleFactor(size > 16 ? 0.5 : 0.85),
  ];
  const captionStyle = createTextStyle(13, 'regular', colours.textSecondary);
  const titleStyle = createTextStyle(13, 'semibold', props.titleColour ?? colours.textSecondary);
  const figureStyle = createTextStyle(28, 'bold', colours.text);

  const renderShift = (shift: ShiftCard) => (
    <>
      <HStack>
        <Text modifiers={titleStyle}>{shift.title}</Text>
        <Spacer />
        <Image
          systemName={getSymbol(shift.icon)}
          size={18}
          color={shift.colour[scheme]}
          modifiers={[accessibilityLabel(shift.name)]}
        />
      </HStack>
      <Spacer minLength={0} />
      <Text modifiers={createTextStyle(15, 'semibold', shift.colour[scheme])}>{shift.dayText}</Text>
      <Text modifiers={figureStyle}>{shift.startText}</Text>
      <Text modifiers={captionStyle}>{shift.endText}</Text>
      <Text modifiers={captionStyle}>{shift.workplaceName}</Text>
    </>
  );

  const renderTimer = (timer: TimerCard) => (
    <>
      <Text modifiers={titleStyle}>{timer.title}</Text>
      <Spacer minLength={0} />
      {timer.startAt === undefined ? (
        <Text modifiers={figureStyle}>{props.idleTimerText}</Text>
      ) : (
        <Text date={new Date(timer.startAt)} dateStyle="timer" modifiers={figureStyle} />
      )}
      <Text modifiers={captionStyle}>{timer.message}</Text>
      <Spacer minLength={0} />
      <Link destination={timer.button.url}>
        <Text
          modifiers={createTextStyle(14, 'semibold', colours.surface).concat([
            frame({ maxWidth: Infinity, minHeight: 36 }),
            background(getFill(colours.text), shapes.capsule()),
          ])}
        >
          {timer.button.label}
        </Text>
      </Link>
    </>
  );

  const renderDay = ({ label, description, work }: DayTile) => {
    const colour = work ? work.colour[scheme] : colours.surfaceVariant;
    const tileModifier =
      work && !work.isWorked
        ? strokeBorder({
            content: colour,
            style: { lineWidth: 1.5 },
            shape: 'roundedRectangle',
            cornerRadius: 11,
          })
        : background(getFill(colour), shapes.roundedRectangle({ cornerRadius: 11 }));
    return (
      <VStack
        key={description}
        spacing={4}
        modifiers={[accessibilityElement(), accessibilityLabel(description)]}
      >
        <Text modifiers={createTextStyle(11, 'regular', colours.textSecondary)}>{label}</Text>
        <ZStack
          modifiers={[frame({ maxWidth: Infinity, minHeight: 38, maxHeight: 38 }), tileModifier]}
        >
          {work ? (
            <Image
              systemName={getSymbol(work.icon)}
              size={17}
              color={work.isWorked ? colours.surface : colour}
            />
          ) : (
            <Spacer />
          )}
        </ZStack>
      </VStack>
    );
  };

  const renderWeek = (week: WeekCard) => (
    <>
      <HStack spacing={8}>
        {week.figures.map(({ label, value }) => (
          <VStack
            key={label}
            alignment="leading"
            spacing={2}
            modifiers={[
              frame({ maxWidth: Infinity, alignment: 'leading' }),
              accessibilityElement('combine'),
            ]}
          >
            <Text modifiers={captionStyle}>{label}</Text>
            <Text modifiers={createTextStyle(20, 'semibold', colours.text)}>{value}</Text>
          </VStack>
        ))}
      </HStack>
      <Spacer minLength={0} />
      <HStack spacing={6}>{week.days.map(renderDay)}</HStack>
    </>
  );

  const renderContent = () => {
    switch (card.kind) {
      case 'shift':
        return renderShift(card);
      case 'week':
        return renderWeek(card);
      case 'idle':
      case 'running':
      case 'onBreak':
        return renderTimer(card);
      default:
        return (
          <>
            <Text modifiers={titleStyle}>{card.title}</Text>
            <Spacer minLength={0} />
            <Image
              systemName={getSymbol(props.messageIcons[card.kind])}
              size={22}
              color={colours.primary}
            />
            <Text
              modifiers={[
                font({ size: 15, weight: 'semibold' }),
                foregroundStyle(colours.text),
                padding({ top: 6 }),
              ]}
            >
              {card.message}
            </Text>
          </>
        );
    }
  };

  const fullFrame = frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' });
  // iOS 16 has neither content margins nor container backgrounds.
  const containerModifiers = environment.widgetContentMargins
    ? [fullFrame, containerBackground(colours.surface, 'widget')]
    : [fullFrame, padding({ all: 16 }), background(colours.surface)];
  return (
    <VStack
      alignment="leading"
      spacing={0}
      modifiers={containerModifiers.concat([widgetURL(card.url)])}
    >
      {renderContent()}
    </VStack>
  );
}
