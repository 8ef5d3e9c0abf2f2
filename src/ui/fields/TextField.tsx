import { use, useState, type ComponentProps } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { TextScaleContext } from '../layout/useLayout';
import { Text } from '../Text';
import { getTint } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { getTextStyle, TEXT_VARIANTS } from '../theme/typography';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'style'> {
  label: string;
  /** True where a section's or a dialog's title already shows the label. */
  isLabelHidden?: boolean;
  hint?: string;
  /** An `InputErrorCode` or a translated message. */
  error?: string;
  /** A unit after the text, such as "per hour". */
  suffix?: string;
  /** For the one value of a dialog. */
  isLarge?: boolean;
  /** Draws the field as a card of its own. */
  isCard?: boolean;
}

/** A labelled text input for a `Card` or a `Dialog`. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  suffix,
  isLarge,
  isCard,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const variant = isLarge ? 'title' : 'body';
  // A line height misplaces the text of a single-line input on iOS.
  const { lineHeight, ...fontStyle } = getTextStyle(variant, use(TextScaleContext));

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="caption" weight="medium" color="textSecondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isCard && styles.cardBox,
          isFocused && styles.focusedBox,
          Boolean(error) && styles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={hint}
          placeholderTextColor={colors.textSecondary}
          // Android fills a selection with this colour as it is, while iOS adds the transparency.
          selectionColor={Platform.OS === 'android' ? getTint(colors.primary) : colors.primary}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, fontStyle, input.multiline && [styles.multiline, { lineHeight }]]}
          {...input}
        />
        {suffix && (
          <Text color="textSecondary" maxScale={1.4} style={styles.suffix}>
            {suffix}
          </Text>
        )}
      </View>
      {hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      <FieldError error={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  cardBox: {
    padding: 2.5,
    borderRadius: RADIUS.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  suffix: { paddingRight: SPACING.md },
}));
