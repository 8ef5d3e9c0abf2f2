import type { Page } from '@playwright/test';
import { NURSE_ROTATION_ID } from '../../dev/scenarios/nurse';
import { DAY_TEMPLATE, HOSPITAL_ID, NIGHT_TEMPLATE } from '../../dev/scenarios/nurseSetup';
import { enterTime, press, scrollToText } from '../browser/preview';
import { buildCalendarGroup, buildRotation, buildShift, buildTemplate } from '../builders/entities';
import type { Scene } from './scene';

const LONG_TEMPLATE = buildTemplate({
  id: 'long-template',
  name: 'Paediatric intensive care twilight cover',
  startTime: '17:30',
  endTime: '02:15',
  workplaceId: HOSPITAL_ID,
  colour: '#8A36CF',
  icon: 'hospital-box-outline',
});
const ARCHIVED_TEMPLATE = buildTemplate({
  id: 'archived-template',
  name: 'Early',
  workplaceId: HOSPITAL_ID,
  colour: '#8C6A00',
  icon: 'weather-sunset-up',
  archived: true,
});
const STOPPED_ROTATION = buildRotation({
  id: 'stopped-rotation',
  name: 'Winter cover for the children’s ward',
  anchorDate: '2027-02-01',
  days: [
    DAY_TEMPLATE.id,
    LONG_TEMPLATE.id,
    NIGHT_TEMPLATE.id,
    null,
    null,
    DAY_TEMPLATE.id,
    null,
    null,
  ],
  count: 12,
  timezone: 'Europe/London',
});
const CALENDARS = [
  buildCalendarGroup({ id: 'on-call' }),
  buildCalendarGroup({ name: 'Agency shifts at St Bartholomew’s, north', colour: '#0B7C78' }),
];
const ROSTER_ENTITIES = {
  Template: [LONG_TEMPLATE, ARCHIVED_TEMPLATE],
  Rotation: [STOPPED_ROTATION],
  CalendarGroup: CALENDARS,
};
const ON_CALL_SHIFTS = ['01-23', '01-24', '02-06', '02-07', '02-13'].map((day) =>
  buildShift({ date: `2027-${day}`, workplaceId: HOSPITAL_ID, calendarId: 'on-call' }),
);
const NURSE_ROTATION_PATH = `/rotations/${NURSE_ROTATION_ID}`;

async function chooseDuPont(page: Page) {
  await press(page, 'DuPont', 'radio');
  await page.getByRole('button', { name: 'Day 2, Night', exact: true }).last().click();
}

export const scenes: Scene[] = [
  { name: 'rotations-empty', scenario: 'empty', path: '/rotations' },
  { name: 'rotations', path: '/rotations', entities: ROSTER_ENTITIES },
  {
    name: 'rotation-new-error',
    scenario: 'empty',
    path: '/rotations/new',
    steps: (page) => press(page, 'Generate'),
  },
  {
    name: 'rotation-which-day',
    scenario: 'empty',
    path: '/rotations',
    steps: (page) => press(page, /^Continental/),
  },
  { name: 'rotation-pattern', scenario: 'empty', path: '/rotations/new', steps: chooseDuPont },
  {
    name: 'rotation-new-templates',
    scenario: 'empty',
    path: '/rotations/new',
    async steps(page) {
      await chooseDuPont(page);
      await scrollToText(page, 'Shifts in this cycle');
    },
  },
  {
    name: 'rotation-generating',
    scenario: 'empty',
    path: '/rotations/new?pattern=twentyFourFortyEight',
    configure: (services) => {
      const { openSqlDriver } = services;
      services.openSqlDriver = async () => {
        const driver = await openSqlDriver();
        return {
          ...driver,
          execute: (sql, params) =>
            sql.startsWith('insert into "rotations"')
              ? new Promise(() => undefined)
              : driver.execute(sql, params),
        };
      };
    },
    async steps(page) {
      await page.getByRole('button', { name: 'Day 2, Off', exact: true }).last().click();
      await press(page, /^Generate \d+/);
      await page.getByText('Generating…').waitFor();
    },
  },
  { name: 'rotation-editor', path: NURSE_ROTATION_PATH },
  {
    name: 'rotation-preview',
    path: `/rotations/${STOPPED_ROTATION.id}`,
    entities: ROSTER_ENTITIES,
    steps: (page) => scrollToText(page, 'First 4 weeks'),
  },
  { name: 'rotation-ends', path: NURSE_ROTATION_PATH, steps: (page) => press(page, /^Ends, /) },
  {
    name: 'rotation-menu',
    path: NURSE_ROTATION_PATH,
    steps: (page) => press(page, 'More options'),
  },
  {
    name: 'rotation-removed-future',
    path: '/rotations',
    async steps(page) {
      await press(page, /^Days, nights and café/);
      await press(page, 'More options');
      await press(page, /^Remove future/);
      await page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
  { name: 'templates-empty', scenario: 'empty', path: '/templates' },
  { name: 'templates', path: '/templates', entities: ROSTER_ENTITIES },
  { name: 'template-editor', path: `/templates/${NIGHT_TEMPLATE.id}` },
  {
    name: 'template-archived',
    path: `/templates/${ARCHIVED_TEMPLATE.id}`,
    entities: ROSTER_ENTITIES,
  },
  {
    name: 'template-new-error',
    scenario: 'empty',
    path: '/templates/new',
    steps: (page) => press(page, 'Save'),
  },
  {
    name: 'template-update-shifts',
    path: `/templates/${DAY_TEMPLATE.id}`,
    async steps(page) {
      await enterTime(page, 'End time', '15:30');
      await press(page, 'Save');
      await page.getByText('Update future shifts?').waitFor();
    },
  },
  { name: 'calendars-empty', scenario: 'empty', path: '/calendars' },
  {
    name: 'calendars-list',
    path: '/calendars',
    entities: { CalendarGroup: CALENDARS, Shift: ON_CALL_SHIFTS },
  },
  { name: 'calendars-editor', path: '/calendars/on-call', entities: ROSTER_ENTITIES },
  {
    name: 'reminders-offsets',
    path: '/settings',
    steps: (page) => press(page, /^Default reminder/),
  },
  {
    name: 'reminders-apply-to-shifts',
    path: '/settings',
    async steps(page) {
      await press(page, /^Default reminder/);
      await press(page, '30 min before', 'radio');
      await page.getByText('Change planned shifts too?').waitFor();
    },
  },
  {
    name: 'reminders-denied',
    path: '/settings',
    configure: ({ notifications }) => {
      notifications.permission = 'blocked';
    },
    steps: (page) => scrollToText(page, 'Reminders'),
  },
];
