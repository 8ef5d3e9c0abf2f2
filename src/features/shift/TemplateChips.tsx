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

/** The tick replaces the icon, so that a chip keeps its width and no other moves under the finger. */
export function TemplateChips({ templates, selectedIds, onToggle }: TemplateChipsProps) {
  return (
    <View style={styles.chips}>
      {templates.map((template) => {
        const isSelected = selectedIds.includes(template.id);
        return (
          <Chip
            key={template.id}
            role="checkbox"
            label={template.name}
            icon={isSelected ? 'check-circle' : toIconName(template.icon ?? DEFAULT_SHIFT_ICON)}
            iconColour={template.colour}
            isSelected={isSelected}
            onPress={() => onToggle(template)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
