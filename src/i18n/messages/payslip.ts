export const payslip = {
  title: 'Payslip check',
  entry: 'Check your payslip',
  outcomes: {
    equal: 'Payslip matches',
    lower: 'Payslip is {{difference}} lower',
    higher: 'Payslip is {{difference}} higher',
  },
  period: {
    change: '{{kind}} · Change',
    title: 'Your payslip’s dates',
    footnote: 'This period is {{dates}}. The Report uses the same pay periods.',
  },
  result: {
    estimate: 'Your estimate, before tax',
    estimateSoFar: 'Your estimate so far',
    equal: 'Your payslip matches',
    lower: 'Less than your estimate',
    higher: 'More than your estimate',
    payslipColumn: 'Payslip',
    recordsColumn: 'Your records',
    gross: 'Gross',
    paidWithLeave: 'Paid + leave',
    row: '{{label}}: payslip {{payslip}}, your records {{records}}',
  },
  form: {
    title: 'From your payslip',
    gross: 'Gross pay, before tax',
    paidHours: 'Paid hours',
    overtimeHours: 'Overtime hours',
    optional: 'Optional',
    hoursHint: 'Paid hours include overtime. 37.5 means 37:30.',
    overtimeTooLong: 'Overtime is part of the paid hours, so it can’t be more than them.',
  },
  estimate: {
    title: 'Your estimate, line by line',
    empty: 'Nothing is earned in this period yet.',
  },
  saved: 'Payslip saved',
  edit: 'Edit payslip figures',
  remove: 'Remove payslip',
  removed: 'Payslip removed',
  evidence: 'To query it with your employer, send the timesheet of this period.',
  causes: {
    title: 'Likely causes',
    none: {
      title: 'No clear cause in your records',
      message: 'Enter the payslip’s hours, or ask payroll how the amount was worked out.',
    },
    noRate: {
      title: 'Some hours have no rate',
      message: 'They count as time but earn nothing in the estimate. Set your hourly rate.',
    },
    noSessions: {
      title: 'No sessions in this period',
      message: 'Check that the dates match your payslip, or add the hours you worked.',
    },
    missedShifts: {
      title_one: '{{count}} shift has no session',
      title_other: '{{count}} shifts have no session',
      message_one: '{{date}} is not in the estimate. Add its hours if you worked it.',
      message_other:
        'They are not in the estimate. Add the ones you worked, starting with {{date}}.',
    },
    unsavedSessions: {
      title_one: '{{count}} session is not saved',
      title_other: '{{count}} sessions are not saved',
      message: 'Only saved sessions are in the estimate.',
    },
    centRounding: {
      title: 'This is only rounding',
      message: 'Payroll often rounds each line or each day. The estimate rounds only its total.',
    },
    previousRate: {
      title: 'Your pay rise may be missing',
      message: 'At {{rate}}, your rate before {{date}}, these hours come to {{amount}}.',
    },
    equalsLine: {
      title: '“{{name}}” may be missing',
      message: 'It comes to {{amount}} in your estimate: {{terms}}.',
    },
    equalsSession: {
      title: 'A session may be missing',
      message: 'The difference matches one session’s pay, such as {{amount}} on {{date}}.',
    },
    crossesPeriod: {
      title: 'A shift crosses into another period',
      message:
        'The app splits {{date}} at midnight, and counts {{amount}} here. Payroll may pay all of it in one period.',
    },
    rateChange: {
      title: 'Your rate changed on {{date}}',
      message: 'Payroll may have started the new rate on another day.',
    },
    breaksPaid: {
      title: 'Your breaks may be paid',
      message: 'The payslip has {{hours}} more, exactly the length of your unpaid breaks.',
    },
    breaksDeducted: {
      title: 'Paid breaks may have been deducted',
      message: 'The payslip has {{hours}} less, exactly the length of your paid breaks.',
    },
    rounding: {
      title: 'Clock times may be rounded',
      message: 'The hours differ by only {{hours}}. You can set rounding under More rules.',
    },
    hours: {
      lower: 'The payslip has {{hours}} fewer paid hours',
      higher: 'The payslip has {{hours}} more paid hours',
      message: 'Compare each day’s start, end and breaks with your employer’s record.',
    },
    overtime: {
      lower: 'The payslip has {{hours}} less overtime',
      higher: 'The payslip has {{hours}} more overtime',
      message: 'Check your overtime rules, and the day your week starts, against your contract.',
    },
    sameHours: {
      title: 'The hours match, so a rate differs',
      message: 'Compare the payslip’s hourly rate and premiums with the ones you have set.',
    },
    afterTax: {
      title: 'Is that the amount before tax?',
      message: 'Use the gross, and not the net pay that reached your bank.',
    },
    extraPay: {
      title: 'It may include other pay',
      message: 'Bonuses, allowances, tips and back pay are not in the estimate.',
    },
  },
} as const;
