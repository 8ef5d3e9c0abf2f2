import type { Template } from '../../domain/records/template';
import { findById } from '../../domain/referenceData';
import { formatTemplateTimes } from '../../i18n/templateText';
import { useReferenceData } from '../../state/useSharedData';
import { useFormatter } from '../../ui/useFormatter';

/** The function gives a template's times and, with several workplaces, a line that names its own. */
export function useTemplateDescriber(): (template: Template) => string {
  const { workplaces } = useReferenceData();
  const formatter = useFormatter();
  return (template) => {
    const times = formatTemplateTimes(template, formatter);
    const workplace = findById(workplaces, template.workplaceId);
    return workplace && workplaces.length > 1 ? `${times}\n${workplace.name}` : times;
  };
}
