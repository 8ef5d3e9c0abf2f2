export const reminders = {
  title: 'Reminders',
  channelName: 'Shift reminders',
  reminder: 'Reminder',
  defaultReminder: 'Default reminder',
  defaultFootnote:
    'New shifts start with this reminder. You are also reminded to clock out after a shift’s planned end.',
  atStart: 'At the start',
  before: '{{duration}} before',
  custom: 'Another time…',
  customTitle: 'How long before?',
  customHint: 'Type 45, 1:30 or 3h. Up to 7 days.',
  customSuffix: 'min',
  applyTitle: 'Change planned shifts too?',
  applyMessage_one: '{{count}} upcoming shift has the old default reminder.',
  applyMessage_other: '{{count}} upcoming shifts have the old default reminder.',
  applyConfirm: 'Change them',
  applyCancel: 'New shifts only',
  hints: {
    askable: {
      title: 'Reminders are off',
      message: 'Allow notifications to be reminded before a shift.',
      action: 'Turn on reminders',
    },
    blocked: {
      title: 'Reminders are off',
      message: 'Notifications for Shift Planner are switched off in your device’s settings.',
      action: 'Open system settings',
    },
    inexact: {
      title: 'Reminders may be late',
      message: 'Allow “Alarms & reminders” in your device’s settings to get them on time.',
      action: 'Open system settings',
    },
  },
  notifications: {
    shiftTitle: '{{name}} starts in {{duration}}',
    shiftNowTitle: '{{name}} starts now',
    shiftBody: '{{date}}, {{times}} · {{workplace}}',
    clockOutTitle: 'Still on the clock?',
    clockOutBody: '{{name}} was planned to end at {{time}}. Clock out if you’ve finished.',
    lastBody: '{{body}}\nOpen Shift Planner to keep your reminders coming.',
  },
} as const;
