export const backup = {
  title: 'Your data',
  backUp: 'Back up to a file',
  lastBackup: 'Last backup: {{date}}',
  neverBackedUp: 'No backup yet',
  backingUp: 'Making your backup',
  restore: 'Restore from a file',
  restoreHint: 'Never deletes anything',
  reading: 'Checking the file',
  restoring: 'Restoring',
  preview: {
    title: 'Restore this backup?',
    message:
      'Made on {{date}}. Anything missing here is added, and the newer version of each record is kept. Nothing is deleted.',
    sessions: 'Sessions',
    shifts: 'Shifts',
    workplaces: 'Workplaces',
    confirm: 'Restore',
  },
  restored_one: '{{count}} record restored',
  restored_other: '{{count}} records restored',
  nothingToRestore: 'Everything in that backup is already here',
  refusedTitle: 'Can’t restore this file',
  nothingChanged: 'Nothing on this device was changed.',
  chooseAnother: 'Choose file',
  problems: {
    tooLarge: 'The file is larger than {{megabytes}} MB, the most a backup can be.',
    notUtf8:
      'The file isn’t a Shift Planner backup, or it was saved again in an encoding other than UTF-8.',
    notBackup:
      'The file isn’t a Shift Planner backup. A backup’s name starts with “shift-planner-backup”.',
    damaged: 'The backup is cut short, damaged or edited. Copy or download the original again.',
    newerVersion:
      'The backup is from a newer version of Shift Planner. Update the app, then try again.',
    invalid: 'The backup was edited or damaged after it was made. Use the original file.',
  },
  problemDetails: {
    invalidField: 'The fault is in “{{field}}”: {{reason}}',
    invalidRecord: 'The fault is in “{{field}}” of record {{recordNumber}}: {{reason}}',
  },
  deleteAll: {
    label: 'Delete all data',
    title: 'Delete all data?',
    message: 'Your hours, shifts and rates are removed for good. A Pro purchase stays yours.',
    backUpFirst: 'Back up first',
    confirm: 'Delete everything',
    thisDevice: 'Delete from this device',
    everywhere: 'Delete everywhere',
    syncHint:
      '“Everywhere” also erases the server’s copy. Your other devices then ask what to keep.',
    serverUnavailable:
      'Couldn’t reach the server, so nothing was deleted. Sync is now off. Try again when you’re online.',
    done: 'All data deleted',
  },
} as const;
