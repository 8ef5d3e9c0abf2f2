import type { Writer } from '../database/database';
import { saveEntities } from '../database/entities';
import { findDefaultWorkplace } from '../database/workplaces';
import { derivePayPolicyId } from '../domain/records/derivedIds';
import { PAY_POLICY_DEFAULTS } from '../domain/records/payPolicy';
import { WORKPLACE_DEFAULTS, type Workplace } from '../domain/records/workplace';
import { SHIFT_COLOURS } from '../domain/shiftColours';
import { t } from '../i18n/translate';
import type { AppContext } from '../services/services';

/**
 * A step of the commands that need a workplace when the user has chosen none. It returns the id of
 * the default workplace, and creates one without a rate if there is none.
 */
export async function ensureWorkplace(context: AppContext, writer: Writer): Promise<string> {
  const defaultWorkplace = await findDefaultWorkplace(writer);
  if (defaultWorkplace) return defaultWorkplace.id;

  const workplace: Workplace = {
    ...WORKPLACE_DEFAULTS,
    id: context.createId(),
    name: t('common.defaultWorkplaceName'),
    colour: SHIFT_COLOURS.indigo.light,
    currency: context.locale.getLocale().currency,
  };
  await saveEntities(writer, 'Workplace', [workplace]);
  await saveEntities(writer, 'PayPolicy', [
    {
      ...PAY_POLICY_DEFAULTS,
      id: derivePayPolicyId(workplace.id, null),
      workplaceId: workplace.id,
    },
  ]);
  return workplace.id;
}
