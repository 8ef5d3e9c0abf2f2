import type { LocalDate } from '../../domain/time/localDate';
import { getPayslipCheck } from '../../queries/getPayslipCheck';
import { useAppQuery } from '../../state/useAppQuery';

export function usePayslipCheck(workplaceId: string, date: LocalDate) {
  return useAppQuery(['payslipCheck', workplaceId, date], (context) =>
    getPayslipCheck(context, { workplaceId, date }),
  );
}
