export const payslip = {} as const;
