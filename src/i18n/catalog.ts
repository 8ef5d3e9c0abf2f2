import { backup } from './messages/backup';
import { calendar } from './messages/calendar';
import { calendarGroups } from './messages/calendarGroups';
import { common } from './messages/common';
import { failures } from './messages/failures';
import { home } from './messages/home';
import { insights } from './messages/insights';
import { leave } from './messages/leave';
import { onboarding } from './messages/onboarding';
import { payslip } from './messages/payslip';
import { privacy } from './messages/privacy';
import { reminders } from './messages/reminders';
import { report } from './messages/report';
import { rotations } from './messages/rotations';
import { session } from './messages/session';
import { settings } from './messages/settings';
import { share } from './messages/share';
import { shift } from './messages/shift';
import { sync } from './messages/sync';
import { templates } from './messages/templates';
import { timesheet } from './messages/timesheet';
import { upgrade } from './messages/upgrade';
import { wearables } from './messages/wearables';
import { workplaces } from './messages/workplaces';

export const MESSAGES = {
  backup,
  calendar,
  calendarGroups,
  common,
  failures,
  home,
  insights,
  leave,
  onboarding,
  payslip,
  privacy,
  reminders,
  report,
  rotations,
  session,
  settings,
  share,
  shift,
  sync,
  templates,
  timesheet,
  upgrade,
  wearables,
  workplaces,
} as const;
