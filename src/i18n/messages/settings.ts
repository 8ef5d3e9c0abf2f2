export const settings = {
  work: {
    title: 'Your work',
    workplaces: 'Workplaces & Rates',
    workplacesHint: 'Rates, overtime, premiums',
    templates: 'Templates',
    templatesHint: 'Shifts you work often',
    rotations: 'Rotations',
    rotationsHint: 'Patterns that fill the calendar',
    calendars: 'Calendars',
    calendarsHint: 'Groups to filter your shifts by',
  },
  periods: {
    title: 'Weeks and pay periods',
    weekStart: 'Week starts on',
    payPeriod: 'Pay period',
    anchor: 'A period starts on',
    currentPeriod: 'The current pay period is {{range}}.',
    ownPeriod: '{{name}} has its own.',
    weekStartTitle: 'Start weeks on {{weekday}}?',
    weekStartMessage:
      'Weekly overtime is counted from the start of the week, so the pay of sessions you have already saved may change.',
    weekStartConfirm: 'Change',
  },
  payPeriods: {
    weekly: 'Weekly',
    fortnightly: 'Every 2 weeks',
    fourWeekly: 'Every 4 weeks',
    semiMonthly: 'Twice a month',
    monthly: 'Monthly',
  },
  devices: 'Your devices',
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
} as const;
