import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';

/** The picture is read on someone else's phone, so it ignores this one's text size. */
export function PictureText({ style, ...props }: ComponentProps<typeof Text>) {
  return <Text maxScale={1} style={[styles.text, style]} {...props} />;
}

// No figure in the picture ticks or stands in a column.
const styles = StyleSheet.create({ text: { fontVariant: ['proportional-nums'] } });
