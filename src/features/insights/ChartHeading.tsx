import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

/** Keeps the captions smaller than the figure, which grows less than they do. */
export const MAX_CAPTION_SCALE = 1.5;

interface ChartHeadingProps {
  title: string;
  figure: string;
  /** Says what `figure` is. */
  caption: string;
}

export function ChartHeading({ title, figure, caption }: ChartHeadingProps) {
  return (
    <View>
      <Text
        role="heading"
        variant="caption"
        maxScale={MAX_CAPTION_SCALE}
        weight="medium"
        color="textSecondary"
      >
        {title}
      </Text>
      <View accessible style={styles.figure}>
        <Text variant="title">{figure}</Text>
        <Text variant="caption" maxScale={MAX_CAPTION_SCALE} color="textSecondary">
          {caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
});
