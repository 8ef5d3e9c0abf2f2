import { t } from '../../../i18n/translate';
import { Button } from '../../../ui/Button';
import { goBack } from '../../../ui/layout/goBack';
import { StackScreen } from '../../../ui/layout/StackScreen';
import { TwoPane } from '../../../ui/layout/TwoPane';
import { ExampleSection } from '../example/ExampleSection';
import { ExampleSummary } from '../example/ExampleSummary';
import { CountingSection } from './CountingSection';
import { MethodRow } from './MethodRow';
import { OvertimePeriodSection } from './OvertimePeriodSection';
import { OvertimeSection } from './OvertimeSection';
import { PayPeriodSection } from './PayPeriodSection';
import { PresetSection } from './PresetSection';
import { TiersSection } from './TiersSection';

export function MoreRulesScreen() {
  return (
    <StackScreen
      isWide
      title={t('workplaces.rules.title')}
      footer={
        <>
          <ExampleSummary />
          <Button label={t('common.done')} onPress={goBack} />
        </>
      }
    >
      <TwoPane
        primary={
          <>
            <PresetSection />
            <OvertimeSection>
              <MethodRow />
            </OvertimeSection>
            <OvertimePeriodSection />
            <TiersSection />
          </>
        }
        secondary={
          <>
            <CountingSection />
            <PayPeriodSection />
            <ExampleSection />
          </>
        }
      />
    </StackScreen>
  );
}
