import { StyleSheet, View } from 'react-native';
import type { Template } from '../../domain/records/template';
import { getTemplateLengthMin, listTemplateIntervals } from '../../domain/roster/templateShift';
import { formatHours } from '../../i18n/durations';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { DayAxis, DayTrack } from '../../ui/DayTimeline';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useTheme } from '../../ui/theme/theme';

/** Where in the day each template falls, earliest start first. */
export function TemplateTimeline({ templates }: { templates: readonly Template[] }) {
  const { getShiftColor } = useTheme();
  const sortedTemplates = [...templates].sort((a, b) => a.startTime.localeCompare(b.startTime));
  return (
    <Section title={t('templates.timeline')}>
      <Card>
        {sortedTemplates.map((template) => (
          <View key={template.id} accessible style={styles.row}>
            <View style={styles.labels}>
              <Text variant="caption" weight="semibold" style={styles.name}>
                {template.name}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t('templates.scheduled', {
                  hours: formatHours(getTemplateLengthMin(template) - template.unpaidBreakMin),
                })}
              </Text>
            </View>
            <DayTrack
              isOutlined
              intervals={listTemplateIntervals(template)}
              color={getShiftColor(template.colour)}
            />
          </View>
        ))}
        <DayAxis />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  name: { maxWidth: '100%' },
});
