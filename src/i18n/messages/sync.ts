export const sync = {
  toggle: 'Cloud sync',
  explanation:
    'Sync copies your hours, shifts, rates and notes to our server, and on to your other devices.',
  status: {
    locked: 'Part of Pro',
    off: 'Off',
    syncing: 'Syncing…',
    synced: 'Last synced {{time}}',
    syncedOnDate: 'Last synced {{date}}, {{time}}',
    waiting_one: '{{count}} change waiting',
    waiting_other: '{{count}} changes waiting',
    unavailable: 'Sync unavailable',
    dataReset: 'Paused',
    unauthorized: 'Paused',
    accountFull: 'Paused',
  },
  progress: {
    pull: 'Downloading your records',
    push: 'Uploading your records',
    percent: '{{percent}}%',
    hint: 'You can keep using the app.',
  },
  syncNow: 'Sync now',
  unavailable: {
    title: 'Can’t reach the server',
    message: 'Everything is saved on this device, and sync keeps trying by itself.',
  },
  unauthorized: {
    title: 'Confirm your purchase to sync',
    message: 'Everything is saved on this device. You won’t be charged again.',
  },
  accountFull: {
    title: 'The server’s copy is full',
    message:
      'It holds up to 200,000 records. Your latest changes are only on this device, so back them up to a file.',
  },
  dataReset: {
    title: 'Your synced data was reset',
    message: 'This device still has everything. To resume sync, keep its data or remove it.',
    upload: 'Keep and sync',
    remove: 'Remove data',
    confirmTitle: 'Remove the data on this device?',
    confirmMessage:
      'Every shift, session and workplace here is deleted, and replaced by whatever the server holds now. This can’t be undone.',
    confirm: 'Remove',
  },
  turnOff: {
    title: 'Turn off sync?',
    message:
      'Everything stays on this device. The server keeps its copy for your other devices, unless you erase\u00A0it.',
    keep: 'Turn off',
    erase: 'Turn off and erase copy',
  },
  erase: {
    action: 'Erase the server’s copy',
    pending: 'Erasing the server’s copy…',
    title: 'Erase the server’s copy?',
    message: 'Everything stays on this device. Your other devices stop syncing and ask what to do.',
    confirm: 'Erase',
    done: 'The server’s copy was erased.',
  },
  eraseFailed:
    'Couldn’t reach the server, so its copy wasn’t erased. Try again when you’re online.',
} as const;
