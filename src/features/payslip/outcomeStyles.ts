export const OUTCOME_STYLES = {
  equal: { icon: 'check', color: 'statusRunning', sign: '' },
  lower: { icon: 'arrow-down', color: 'error', sign: '−' },
  higher: { icon: 'arrow-up', color: 'statusBreak', sign: '+' },
} as const;
