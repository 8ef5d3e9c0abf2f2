export const failures = {
  database: {
    title: 'Can’t open your\u00A0records',
    message:
      'Nothing has been deleted or replaced. Check that your device has free storage, then try again. Don’t uninstall the app before you have saved a copy of its data file.',
    newerMessage:
      'They were saved by a newer version of Shift Planner. Nothing has been changed. Update the app to open them.',
    retryFailed: 'They still can’t be opened. Save a copy, then restart your device.',
    saveCopy: 'Save a copy',
    copyFailed: 'The file couldn’t be copied. Free some storage and try again.',
  },
  render: {
    title: 'Something went wrong',
    message:
      'This screen couldn’t be shown. Everything you saved is safe, and a running clock keeps running.',
    restart: 'Return to the app',
  },
} as const;
