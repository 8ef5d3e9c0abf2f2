import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { OptionList } from '../../ui/overlays/OptionSheet';
import { RADIUS } from '../../ui/theme/metrics';
import { createThemedStyles } from '../../ui/theme/theme';

/** An `OptionList` with an outline, because a dialog has the same fill as the list. */
export function DialogOptions<Value>(props: ComponentProps<typeof OptionList<Value>>) {
  return (
    <View style={useStyles().outline}>
      <OptionList {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  outline: { borderWidth: 1, borderColor: colors.divider, borderRadius: RADIUS.card + 1 },
}));
