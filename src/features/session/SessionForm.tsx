import { StyleSheet, View } from 'react-native';
import { validateBreaks, validateRange } from '../../domain/session/validateSession';
import { t } from '../../i18n/translate';
import type { SessionEditorData } from '../../queries/getSessionEditorData';
import { Button } from '../../ui/Button';
import { FieldError } from '../../ui/fields/FieldError';
import { NoteCard } from '../../ui/fields/NoteCard';
import { HEADER_MAX_TEXT_SCALE } from '../../ui/layout/StackHeader';
import { StackScreen } from '../../ui/layout/StackScreen';
import { TwoPane } from '../../ui/layout/TwoPane';
import { useLayout } from '../../ui/layout/useLayout';
import { Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/theme/metrics';
import { PayExplanation } from '../payExplanation/PayExplanation';
import { BreaksSection } from './BreaksSection';
import { EarlyEndNotice } from './EarlyEndNotice';
import { RateCard } from './RateCard';
import { SessionSummary } from './SessionSummary';
import { TimesCard } from './TimesCard';
import { useDescribeSession } from './useDescribeSession';
import { useSessionActions } from './useSessionActions';
import { useSessionForm } from './useSessionForm';

/** Session Review and the Manual Session Editor. */
export function SessionForm({ data }: { data: SessionEditorData }) {
  const { mode, canResume } = data;
  const { isTablet } = useLayout();
  const form = useSessionForm(data);
  const actions = useSessionActions(form, mode);
  const describeSession = useDescribeSession();
  const hasTimesError = Boolean(validateRange(form.draft) ?? form.conflictingSession);
  const hasError = hasTimesError || validateBreaks(form.draft) !== null;

  const resumeButton = (
    <Button
      variant="text"
      size="small"
      label={t('session.resume')}
      accessibilityLabel={t('session.resumeLabel')}
      maxScale={HEADER_MAX_TEXT_SCALE}
      onPress={actions.resumeSession}
      style={styles.resume}
    />
  );
  const footer = (
    <>
      {actions.wasRefused && hasError && (
        <FieldError error={t(`session.notSaved.${hasTimesError ? 'times' : 'breaks'}`)} />
      )}
      <View style={styles.buttons}>
        {mode !== 'new' && (
          <Button
            variant="dangerText"
            label={t(mode === 'review' ? 'session.discard' : 'common.delete')}
            onPress={actions.deleteSession}
          />
        )}
        <Button label={t('common.save')} onPress={actions.saveSession} style={styles.save} />
      </View>
    </>
  );

  return (
    <StackScreen
      isWide
      title={t(`session.titles.${mode}`)}
      exit="close"
      action={canResume && resumeButton}
      footer={footer}
    >
      {!isTablet && <SessionSummary form={form} />}
      <TwoPane
        primary={
          <>
            <EarlyEndNotice form={form} />
            <TimesCard form={form} onSplit={actions.splitSession} />
            {form.otherWorkplaceSession && (
              <Notice
                tone="warning"
                title={t('session.otherWorkplace.title')}
                message={t(
                  'session.otherWorkplace.message',
                  describeSession(form.otherWorkplaceSession),
                )}
              />
            )}
            <BreaksSection form={form} />
            <NoteCard control={form.control} placeholder={t('session.notePlaceholder')} />
          </>
        }
        secondary={
          <>
            {isTablet && <SessionSummary form={form} />}
            <RateCard form={form} />
            {form.estimate && !hasError && (
              <PayExplanation session={form.draft} estimate={form.estimate} />
            )}
          </>
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  resume: { paddingHorizontal: 10 },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  save: { flex: 1 },
});
