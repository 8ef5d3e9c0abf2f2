export const insights = {
  range: {
    label: 'Range',
    weeks: '12 weeks',
    months: '6 months',
    year: 'Year',
    earlier: 'Earlier',
    later: 'Later',
  },
  hours: {
    title: 'Hours per week',
    average: 'paid on average',
    summary:
      'Chart of paid hours per week, {{range}}. The average is {{average}}. The longest week is {{week}}, with {{hours}}.',
  },
  overtime: {
    title: 'Overtime trend',
    total: 'in {{count}} weeks',
    none: 'None',
    summary_one: 'Chart of overtime per week. {{total}} in total, all of it in {{week}}.',
    summary_other:
      'Chart of overtime per week. {{total}} in total, in {{count}} weeks. The most is {{hours}}, in {{week}}.',
  },
  earnings: {
    title: 'Earnings by workplace',
    estimate: 'estimate before tax',
    estimateInCurrency: '{{currency}}, estimate before tax',
    summary:
      'Chart of earnings by workplace. {{total}} in total, of which {{percent}}% from {{name}}.',
  },
  firstWeek: {
    title: 'One week so far',
    message: 'Your trend takes shape once a second week has saved hours.',
  },
  empty: {
    title: 'No hours in these weeks',
    message: 'Once you save a session, your hours, overtime and earnings appear here.',
  },
} as const;
