export const share = {
  title: 'Share your roster',
  format: 'Format',
  formats: { picture: 'Picture', calendarFile: 'Calendar file' },
  actions: { picture: 'Share picture', calendarFile: 'Share calendar file' },
  from: 'From',
  to: 'To',
  shortcuts: {
    label: 'Quick ranges',
    labels: { week: 'This week', month: 'This month', nextMonth: 'Next month' },
    shortLabels: { week: 'Week', month: 'Month', nextMonth: 'Next month' },
  },
  tooLong: {
    picture: 'A picture holds up to 6 weeks. Choose fewer days, or share a calendar file.',
    calendarFile: 'A calendar file holds up to 2 years. Choose fewer days.',
  },
  tooLongTitle: 'Too many days',
  useCalendarFile: 'Use a calendar file',
  filter: 'Shifts',
  includeNotes: 'Include notes',
  privacy: 'Your pay is never shared.',
  shiftCount_one: '{{count}} shift',
  shiftCount_other: '{{count}} shifts',
  moreShifts: 'and {{count}} more',
  calendarFileHint: 'Opens in Apple Calendar, Google Calendar and Outlook',
  picture: { title: 'My roster', noShift: 'No shift' },
  empty: {
    title: 'No shifts to share',
    message:
      'Choose other dates or another filter. Days of leave and cancelled shifts are left out.',
  },
} as const;
