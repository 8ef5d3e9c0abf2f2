export const report = {
  lines: { base: 'Base', premium: 'Premium', overtime: 'Overtime extra', leave: 'Paid leave' },
} as const;
