import { changeRunningWorkplace } from '../../commands/changeRunningWorkplace';
import { t } from '../../i18n/translate';
import { useCommand } from '../../state/useCommand';
import { useReferenceData } from '../../state/useSharedData';
import { toWorkplaceOption } from '../../ui/fields/WorkplaceRow';
import { OptionSheet } from '../../ui/overlays/OptionSheet';

interface WorkplaceSheetProps {
  /** That of the active session. */
  workplaceId: string;
  onClose: () => void;
}

export function WorkplaceSheet({ workplaceId, onClose }: WorkplaceSheetProps) {
  const { workplaces } = useReferenceData();
  const changeWorkplace = useCommand(changeRunningWorkplace);
  return (
    <OptionSheet
      label={t('home.workplace.title')}
      options={workplaces
        .filter(({ id, archived }) => !archived || id === workplaceId)
        .map(toWorkplaceOption)}
      value={workplaceId}
      onChange={changeWorkplace.run}
      onClose={onClose}
    />
  );
}
