import { t } from '../../i18n/translate';
import { ProgressBar } from '../ProgressBar';
import { Dialog } from './Dialog';

interface ProgressDialogProps {
  title: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Stays open until the work ends: neither the backdrop nor the back button closes it. */
export function ProgressDialog({ title, fraction }: ProgressDialogProps) {
  return (
    <Dialog title={title} message={t('common.keepOpen')} onClose={() => undefined}>
      <ProgressBar label={title} fraction={fraction} />
    </Dialog>
  );
}
