import { createDeepLink } from '../../domain/wearables/deepLink';
import type { MessageCard } from '../../domain/wearables/snapshot';
import { t } from '../../i18n/translate';

type WidgetKey = 'nextShift' | 'timer' | 'week';

function createMessageCard(
  key: WidgetKey,
  kind: MessageCard['kind'],
  message: string,
  path: string,
): MessageCard {
  return { kind, title: t(`wearables.widgets.${key}.title`), message, url: createDeepLink(path) };
}

export function createEmptyCard(key: Exclude<WidgetKey, 'timer'>): MessageCard {
  return createMessageCard(key, 'empty', t(`wearables.widgets.${key}.empty`), '/calendar');
}

export function createLockedCard(key: Exclude<WidgetKey, 'nextShift'>): MessageCard {
  return createMessageCard(key, 'locked', t('wearables.widgets.locked'), '/upgrade');
}

export function createExpiredCard(key: WidgetKey): MessageCard {
  return createMessageCard(key, 'expired', t('wearables.widgets.expired'), '/');
}
