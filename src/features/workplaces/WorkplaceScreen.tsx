import isEqual from 'fast-deep-equal';
import { useFormState } from 'react-hook-form';
import { listChangedRules } from '../../domain/workplaces/payRules';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { StackScreen } from '../../ui/layout/StackScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useDiscardGuard } from '../../ui/layout/useDiscardGuard';
import { ArchivedNotice } from './ArchivedNotice';
import { DetailsSection } from './DetailsSection';
import { ExampleSection } from './example/ExampleSection';
import { ExampleSummary } from './example/ExampleSummary';
import { PremiumsSection } from './premiums/PremiumsSection';
import { RateSection } from './rates/RateSection';
import { MoreRulesRow } from './rules/MoreRulesRow';
import { OvertimeSection } from './rules/OvertimeSection';
import { useSaveWorkplace } from './useSaveWorkplace';
import { useWorkplaceEditor } from './useWorkplaceEditor';
import { WorkplaceMenu } from './WorkplaceMenu';

function RuleSections() {
  return (
    <>
      <OvertimeSection>
        <MoreRulesRow />
      </OvertimeSection>
      <PremiumsSection />
    </>
  );
}

export function WorkplaceScreen() {
  const { initial, workplace, storedRules, rules, form } = useWorkplaceEditor();
  const { isDirty } = useFormState({ control: form.control });
  const leaveScreen = useDiscardGuard(
    isDirty ||
      !isEqual(initial.workplace, workplace) ||
      listChangedRules(storedRules, rules).length > 0,
  );
  const { submitWorkplace, scopeDialog } = useSaveWorkplace(() => leaveScreen());
  const needsName = initial.workplace.name === '';

  return (
    <StackScreen
      isWide
      title={initial.isNew ? t('workplaces.newTitle') : workplace.name}
      action={!initial.isNew && <WorkplaceMenu onDeleted={leaveScreen} />}
      footer={
        <>
          <ExampleSummary />
          <Button label={t('common.save')} onPress={submitWorkplace} />
        </>
      }
    >
      <ArchivedNotice />
      {needsName ? (
        <TwoPane
          primary={
            <>
              <DetailsSection hasAutoFocus />
              <RateSection hasAutoFocus={false} />
            </>
          }
          secondary={
            <>
              <RuleSections />
              <ExampleSection />
            </>
          }
        />
      ) : (
        <TwoPane
          primary={
            <>
              <RateSection hasAutoFocus />
              <RuleSections />
            </>
          }
          secondary={
            <>
              <DetailsSection />
              <ExampleSection />
            </>
          }
        />
      )}
      {scopeDialog}
    </StackScreen>
  );
}
