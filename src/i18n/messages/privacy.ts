export const privacy = {
  title: 'Privacy',
  hint: 'What is stored where',
  headline: 'Your records are\u00A0yours',
  summary:
    'No account, no adverts and no tracking. Nothing is sent to us unless you buy Pro, turn on sync or turn on crash reports.',
  onDevice: 'On your devices',
  offDevice: 'Only if you choose',
  topics: {
    records: {
      title: 'Shifts, hours and pay',
      text: 'Kept on this device, which also schedules your reminders.',
    },
    wearables: {
      title: 'Widgets and watch',
      text: 'Widgets get your next shifts, clock state and week totals from this device. A watch never gets your pay.',
    },
    androidWearables: {
      title: 'Widgets and watch',
      text: 'Widgets get your next shifts, clock state and week totals. A watch never gets your pay. Out of range, its shifts and punches go through Google’s servers.',
    },
    deviceBackup: {
      title: 'Your device’s own backup',
      text: 'Its cloud backup may include your records. You control that in system settings.',
    },
    files: {
      title: 'Files you share',
      text: 'Backups, CSV files and timesheets are not encrypted, and go only where you send them.',
    },
    purchase: {
      title: 'Buying Pro',
      text: 'Our server checks the store’s receipt and keeps the purchase’s ID. It never gets your name, email or card.',
    },
    sync: {
      title: 'Sync',
      text: 'Copies your records, rates and notes included, to our server over an encrypted connection. You can erase that copy when you turn it off.',
    },
  },
  crashReports: 'Send crash reports',
  crashReportsHint:
    'A report goes to Sentry with the kind of error, where in the code it happened, and the app and system versions. It never holds your shifts, pay, names or notes.',
} as const;
