import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import type { ReactNode } from 'react';
import { FlexWidget, IconWidget, TextWidget, type HexColor } from 'react-native-android-widget';

const GLYPHS: Record<string, number> = glyphMap;

interface WidgetFrameProps {
  url: string;
  /** The launcher shows a bitmap, so this is all that a screen reader gets. */
  description: string;
  colour: string;
  children: ReactNode;
}

export function WidgetFrame({ url, description, colour, children }: WidgetFrameProps) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={description}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: 14,
        borderRadius: 24,
        backgroundColor: colour as HexColor,
      }}
    >
      {children}
    </FlexWidget>
  );
}

const TEXT_VARIANTS = {
  label: { fontSize: 11 },
  caption: { fontSize: 13 },
  title: { fontSize: 13, fontWeight: '600' },
  heading: { fontSize: 15, fontWeight: '600' },
  figure: { fontSize: 20, fontWeight: '600' },
  time: { fontSize: 26, fontWeight: '700' },
} as const;

interface WidgetTextProps {
  text: string;
  variant: keyof typeof TEXT_VARIANTS;
  colour: string;
  maxLines?: number;
}

export function WidgetText({ text, variant, colour, maxLines = 1 }: WidgetTextProps) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The bitmap has a fixed size, so scaled text would be clipped.
      allowFontScaling={false}
      style={{ ...TEXT_VARIANTS[variant], color: colour as HexColor }}
    />
  );
}

export function WidgetIcon({ name, colour }: { name: string; colour: string }) {
  return (
    <IconWidget
      font="MaterialCommunityIcons"
      icon={String.fromCodePoint(GLYPHS[name] ?? glyphMap['briefcase-outline'])}
      size={20}
      // `size` grows with the system's font scale, and would overflow a day's tile.
      style={{ width: 20, height: 20, adjustsFontSizeToFit: true, color: colour as HexColor }}
    />
  );
}
