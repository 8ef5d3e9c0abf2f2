import { useRef, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { Template } from '../../../domain/records/template';
import { DEFAULT_SHIFT_ICON } from '../../../i18n/shiftIdentity';
import { t } from '../../../i18n/translate';
import { Icon, toIconName } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme/metrics';
import { createThemedStyles } from '../../../ui/theme/theme';
import { Touchable } from '../../../ui/Touchable';
import { MAX_TEXT_SCALE } from '../textScale';
import { useBlockPaint } from '../useBlockPaint';

const BUTTON_HEIGHT = 48;

interface TemplateButtonProps {
  template: Template;
  isSelected: boolean;
  onPress: () => void;
}

function TemplateButton({ template, isSelected, onPress }: TemplateButtonProps) {
  const styles = useStyles();
  const { frame, textColor } = useBlockPaint(isSelected ? 'worked' : 'planned', template.colour);
  return (
    <Touchable
      role="radio"
      label={template.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.template, frame]}
    >
      <Icon name={toIconName(template.icon ?? DEFAULT_SHIFT_ICON)} size={18} tint={textColor} />
      <Text
        weight="semibold"
        maxScale={MAX_TEXT_SCALE}
        numberOfLines={1}
        style={{ color: textColor }}
      >
        {template.name}
      </Text>
    </Touchable>
  );
}

interface TemplatePaletteProps {
  templates: readonly Template[];
  selectedId: string;
  onSelect: (templateId: string) => void;
  onAdd: () => void;
}

export function TemplatePalette({ templates, selectedId, onSelect, onAdd }: TemplatePaletteProps) {
  const styles = useStyles();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  /** A template that was just created is the last one and is selected, possibly off screen. */
  function revealNewTemplate() {
    if (selectedId === templates.at(-1)?.id) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={revealNewTemplate}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      <View
        role="radiogroup"
        aria-label={t('calendar.quickAdd.templates')}
        style={styles.templates}
      >
        {templates.map((template) => (
          <TemplateButton
            key={template.id}
            template={template}
            isSelected={template.id === selectedId}
            onPress={() => onSelect(template.id)}
          />
        ))}
      </View>
      <Touchable label={t('calendar.quickAdd.newTemplate')} onPress={onAdd} style={styles.add}>
        <Icon name="plus" />
      </Touchable>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  templates: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  template: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
  add: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
