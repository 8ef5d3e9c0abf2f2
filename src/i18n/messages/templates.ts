export const templates = {
  starters: { day: 'Day', evening: 'Evening', night: 'Night', fullDay: '24 h' },
  addStarters: 'Use these templates',
  block: { hours: '{{hours}}h', minutes: '{{minutes}}m' },
} as const;
