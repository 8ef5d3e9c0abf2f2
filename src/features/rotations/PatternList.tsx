import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import {
  listPatternKinds,
  PATTERN_NAMES,
  type PatternName,
} from '../../domain/roster/rotationPatterns';
import { STARTER_TEMPLATES } from '../../domain/roster/starterTemplates';
import { t } from '../../i18n/translate';
import { DayStrip } from '../../ui/DayStrip';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';

function PatternRow({ name }: { name: PatternName }) {
  const kinds = listPatternKinds(name);
  const title = t(`rotations.patterns.${name}`);
  const shiftKinds = kinds.filter((kind) => kind !== null);
  const kindNames = [...new Set(shiftKinds)].map((kind) => t(`templates.starters.${kind}`));
  const counts = t('rotations.patternSummary', {
    count: shiftKinds.length,
    dayCount: kinds.length,
  });
  // The names tell the colours of the strip apart.
  const summary = kindNames.length > 1 ? `${counts} · ${kindNames.join(', ')}` : counts;
  return (
    <ListRow
      title={title}
      accessibilityLabel={t('common.labelWithValue', { label: title, value: summary })}
      subtitle={
        <>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
          <View style={styles.strip}>
            <DayStrip colours={kinds.map((kind) => kind && STARTER_TEMPLATES[kind].colour)} />
          </View>
        </>
      }
      onPress={() =>
        router.navigate({ pathname: '/rotations/[id]', params: { id: 'new', pattern: name } })
      }
    />
  );
}

export function PatternList() {
  return (
    <Section title={t('rotations.patternsTitle')}>
      <ListCard>
        {PATTERN_NAMES.map((name) => (
          <PatternRow key={name} name={name} />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ strip: { marginVertical: SPACING.xs } });
