import type { PayLine } from '../../domain/pay/totalPay';
import { useTheme } from '../../ui/theme/theme';
import { getPayColor } from './payColors';
import { PayLineRow } from './PayLineRow';

interface PayLinesProps {
  lines: readonly PayLine[];
  currency: string;
  /** When `lines` are only part of a total, all of its lines, which decide the colours. */
  allLines?: readonly PayLine[];
}

/** One row for each line. The parent sets the gap between them. */
export function PayLines({ lines, currency, allLines = lines }: PayLinesProps) {
  const theme = useTheme();
  return lines.map((line, index) => (
    <PayLineRow
      key={index}
      line={line}
      currency={currency}
      color={getPayColor(line, allLines, theme)}
    />
  ));
}
