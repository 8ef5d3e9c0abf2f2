import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { t } from '../../../i18n/translate';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Sheet } from '../../../ui/overlays/Sheet';
import { Section } from '../../../ui/Section';
import { StarterTemplatesOffer } from '../../templates/StarterTemplatesOffer';
import type { QuickAdd } from './useQuickAdd';

/** The first step of quick add while there is no template to add. */
export function TemplateOfferSheet({ quickAdd }: { quickAdd: QuickAdd }) {
  // A sheet that is mounted during a change of route calls `onClose`, which would end quick add.
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  useFocusEffect(useCallback(() => setIsEditorOpen(false), []));
  if (isEditorOpen) return null;
  return (
    <Sheet title={t('calendar.quickAdd.noTemplateTitle')} onClose={quickAdd.finish}>
      <Section footnote={t('calendar.quickAdd.noTemplateHint')} />
      {!quickAdd.hasAnyTemplate && (
        <Card>
          <StarterTemplatesOffer />
        </Card>
      )}
      <Button
        variant="tonal"
        icon="plus"
        label={t('calendar.quickAdd.ownTemplate')}
        onPress={() => {
          setIsEditorOpen(true);
          quickAdd.openNewTemplate();
        }}
      />
    </Sheet>
  );
}
