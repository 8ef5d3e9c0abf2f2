import { MS_PER_SECOND } from '../domain/time/units';
import { createFormatter } from '../i18n/formatter';
import { getReminderText } from '../i18n/reminderText';
import { getShiftIdentity } from '../i18n/shiftIdentity';
import { t } from '../i18n/translate';
import { getReminders } from '../queries/getReminders';
import type { AppContext } from '../services/services';
import type { Task } from './task';

/** iOS keeps 64 pending notifications. */
const MAX_SCHEDULED_COUNT = 60;

/** A reminder this close counts as due: scheduling it again could race with its delivery. */
const MIN_LEAD_MS = 2 * MS_PER_SECOND;

/**
 * Makes the pending notifications match the database. A due reminder is neither scheduled, which
 * would fire it twice, nor cancelled, which would drop one that Android has yet to deliver.
 */
export async function reconcileReminders(context: AppContext): Promise<void> {
  const { notifications, time, locale } = context;
  const { reminders, ...names } = await getReminders(context);
  const permission = await notifications.getPermission();
  const pendingIds = await notifications.listPendingIds();

  const dueUntil = time.getNow() + MIN_LEAD_MS;
  const dueReminders = reminders.filter(({ fireAt }) => fireAt <= dueUntil);
  const futureReminders = reminders.slice(dueReminders.length);
  const nextReminders = futureReminders.slice(0, MAX_SCHEDULED_COUNT);
  const expectedIds = new Set([...dueReminders, ...nextReminders].map(({ id }) => id));
  const obsoleteIds = pendingIds.filter((id) => !expectedIds.has(id));
  await Promise.all(obsoleteIds.map((id) => notifications.cancel(id)));
  if (nextReminders.length === 0 || permission === 'askable' || permission === 'blocked') return;

  const formatter = createFormatter(locale.getLocale(), time.getTimezone());
  const lastBeforeLimit =
    futureReminders.length > nextReminders.length ? nextReminders.at(-1) : undefined;
  await notifications.schedule(
    nextReminders.map((reminder) => {
      const identity = getShiftIdentity(reminder.shift, names);
      const { title, body } = getReminderText(reminder, identity, formatter);
      return {
        id: reminder.id,
        fireAt: reminder.fireAt,
        title,
        body: reminder === lastBeforeLimit ? t('reminders.notifications.lastBody', { body }) : body,
      };
    }),
  );
}

export const reconcileRemindersTask: Task = {
  triggers: ['foreground', 'records'],
  run: reconcileReminders,
  subscribe: ({ notifications }, requestRun) => notifications.subscribeToPermission(requestRun),
};
