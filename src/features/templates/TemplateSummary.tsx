import { StyleSheet, View } from 'react-native';
import { getTemplateLengthMin } from '../../domain/roster/templateShift';
import { formatDurationInWords, formatHours } from '../../i18n/durations';
import { formatTemplateTimes } from '../../i18n/templateText';
import { t } from '../../i18n/translate';
import { HeroCard } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';
import { TemplateBadge } from './TemplateBadge';
import type { TemplateDraft } from './useTemplateForm';

export function TemplateSummary({ draft }: { draft: TemplateDraft }) {
  const formatter = useFormatter();
  const { unpaidBreakMin } = draft;
  return (
    <HeroCard style={styles.card}>
      <TemplateBadge template={draft} size={52} />
      <View style={styles.texts}>
        <Text variant="figure" weight="bold" maxScale={1.3}>
          {formatTemplateTimes(draft, formatter)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t(unpaidBreakMin > 0 ? 'templates.scheduledWithBreak' : 'templates.scheduled', {
            hours: formatHours(Math.max(0, getTemplateLengthMin(draft) - unpaidBreakMin)),
            duration: formatDurationInWords(unpaidBreakMin),
          })}
        </Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
