import { useState } from 'react';
import type { Template } from '../../domain/records/template';
import { findById } from '../../domain/referenceData';
import { useReferenceData } from '../../state/useSharedData';

/** The selected one of `offeredTemplates`, by default the first. Creating a template selects it. */
export function useTemplateSelection(offeredTemplates: readonly Template[]) {
  const { templates } = useReferenceData();
  const [selectedId, selectTemplate] = useState<string>();
  const [previousCount, setPreviousCount] = useState(templates.length);
  if (templates.length !== previousCount) {
    setPreviousCount(templates.length);
    // `templates` are in insertion order.
    if (templates.length === previousCount + 1) selectTemplate(templates.at(-1)?.id);
  }
  return {
    template: findById(offeredTemplates, selectedId) ?? offeredTemplates[0],
    selectTemplate,
  };
}
