export const calendarGroups = {
  title: 'Calendars',
  calendar: 'Calendar',
  add: 'New calendar',
  namePlaceholder: 'On call, Training, Agency…',
  emptyTitle: 'Group your shifts',
  emptyMessage: 'Put shifts in a calendar such as On call or Training, and filter by it.',
  footnote: 'Choose a calendar when you edit a shift or a rotation. Deleting one keeps its shifts.',
  delete: 'Delete calendar',
  deleted: '{{name}} deleted. Its shifts are kept.',
} as const;
