import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import type { Template } from '../../domain/records/template';
import { getShiftIdentity } from '../../i18n/shiftIdentity';
import { formatTemplateTimes } from '../../i18n/templateText';
import { t } from '../../i18n/translate';
import { useReferenceData } from '../../state/useSharedData';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { StackScreen } from '../../ui/layout/StackScreen';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';
import { StarterTemplatesOffer } from './StarterTemplatesOffer';
import { TemplateBadge } from './TemplateBadge';

function openEditor(id: string) {
  router.navigate({ pathname: '/templates/[id]', params: { id } });
}

function TemplateList({ templates }: { templates: readonly Template[] }) {
  const referenceData = useReferenceData();
  const formatter = useFormatter();
  return (
    <ListCard>
      {templates.map((template) => {
        const { id, workplaceId } = template;
        const { workplaceName } = getShiftIdentity({ templateId: id, workplaceId }, referenceData);
        return (
          <ListRow
            key={id}
            title={template.name}
            subtitle={`${formatTemplateTimes(template, formatter)}\n${workplaceName}`}
            leading={<TemplateBadge template={template} />}
            onPress={() => openEditor(id)}
          />
        );
      })}
    </ListCard>
  );
}

export function TemplatesScreen() {
  const { templates } = useReferenceData();
  const activeTemplates = templates.filter(({ archived }) => !archived);
  const archivedTemplates = templates.filter(({ archived }) => archived);
  const hasActive = activeTemplates.length > 0;
  return (
    <StackScreen
      title={t('templates.title')}
      footer={
        <Button
          icon="plus"
          variant={hasActive ? 'primary' : 'tonal'}
          label={t('templates.add')}
          onPress={() => openEditor('new')}
        />
      }
    >
      {hasActive ? (
        <TemplateList templates={activeTemplates} />
      ) : (
        <Card style={styles.offer}>
          <Text role="heading" variant="heading" align="center">
            {t('templates.emptyTitle')}
          </Text>
          <Text color="textSecondary" align="center" style={styles.offerMessage}>
            {t('templates.emptyMessage')}
          </Text>
          <StarterTemplatesOffer />
        </Card>
      )}
      {archivedTemplates.length > 0 && (
        <Section title={t('templates.archivedTitle')} footnote={t('templates.archivedFootnote')}>
          <TemplateList templates={archivedTemplates} />
        </Section>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 6, padding: SPACING.xl, paddingTop: SPACING.xxl },
  offerMessage: { marginBottom: SPACING.md },
});
