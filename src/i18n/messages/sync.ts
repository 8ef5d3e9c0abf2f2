export const sync = {
  eraseFailed:
    'Couldn’t reach the server, so its copy wasn’t erased. Try again when you’re online.',
} as const;
