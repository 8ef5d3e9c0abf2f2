import { StyleSheet, View } from 'react-native';
import { addStarterTemplates } from '../../commands/addStarterTemplates';
import { OFFERED_STARTER_KINDS, STARTER_TEMPLATES } from '../../domain/roster/starterTemplates';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { Button } from '../../ui/Button';
import { ShiftBadge } from '../../ui/ShiftBadge';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/metrics';
import { useFormatter } from '../../ui/useFormatter';

interface StarterTemplatesOfferProps {
  variant?: 'primary' | 'tonal';
}

/** Shows Day, Evening and Night, and creates all three with one tap. It draws no card of its own. */
export function StarterTemplatesOffer({ variant }: StarterTemplatesOfferProps) {
  const { formatCompactTime } = useFormatter();
  const add = useCommand(addStarterTemplates);
  return (
    <View style={styles.offer}>
      <View style={styles.starters}>
        {OFFERED_STARTER_KINDS.map((kind) => {
          const starter = STARTER_TEMPLATES[kind];
          return (
            <View key={kind} style={styles.starter}>
              <ShiftBadge identity={starter} kind="planned" />
              <Text variant="caption" weight="semibold" maxScale={1.5} style={styles.name}>
                {t(`templates.starters.${kind}`)}
              </Text>
              <Text variant="caption" color="textSecondary" maxScale={1.5}>
                {formatCompactTime(starter.startTime)}–{formatCompactTime(starter.endTime)}
              </Text>
            </View>
          );
        })}
      </View>
      <Button variant={variant} label={t('templates.addStarters')} onPress={add.run} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { gap: SPACING.md },
  starters: { flexDirection: 'row' },
  starter: { flex: 1, alignItems: 'center' },
  name: { marginTop: SPACING.xs },
});
