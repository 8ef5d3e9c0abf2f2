import { StyleSheet, View } from 'react-native';
import type { Template } from '../../domain/records/template';
import { DEFAULT_SHIFT_ICON } from '../../i18n/shiftIdentity';
import { Chip } from '../../ui/Chip';
import { toIconName } from '../../ui/Icon';
import { SPACING } from '../../ui/theme/metrics';

interface TemplateChipsProps {
  templates: readonly Template[];
  selectedIds: readonly (string | null)[];
  onToggle: (template: Template) => void;
}

export function TemplateChips({ templates, selectedIds, onToggle }: TemplateChipsProps) {
  return (
    <View style={styles.chips}>
      {templates.map((template) => (
        <Chip
          key={template.id}
          role="checkbox"
          label={template.name}
          icon={toIconName(template.icon ?? DEFAULT_SHIFT_ICON)}
          iconColour={template.colour}
          trailingIcon={selectedIds.includes(template.id) ? 'check' : undefined}
          isSelected={selectedIds.includes(template.id)}
          onPress={() => onToggle(template)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
