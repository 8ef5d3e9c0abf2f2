export const onboarding = {
  title: 'Your shifts, your hours, your record.',
  points: {
    privacy: {
      title: 'Everything stays on this device',
      message: 'No account, no tracking. Cloud sync is off unless you turn it on.',
    },
    offline: { title: 'Works with no signal', message: 'Plan, clock in and export anywhere.' },
    reminders: { title: 'Never miss a start', message: 'Get a reminder before each shift.' },
  },
  allowReminders: 'Turn on reminders',
  skip: 'Not now',
} as const;
