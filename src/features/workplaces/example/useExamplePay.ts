import { priceExampleShift } from '../../../domain/workplaces/exampleShift';
import { useWorkplaceEditor } from '../useWorkplaceEditor';

/** What the example shift pays under the unsaved rules. Undefined until there is a rate. */
export function useExamplePay() {
  const editor = useWorkplaceEditor();
  if (editor.rules.baseRate === null) return undefined;
  return priceExampleShift(editor, editor.example)?.pay[0];
}
