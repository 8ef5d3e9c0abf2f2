import type { AppContext } from '../services/services';
import { updateDeviceState } from './updateDeviceState';

/** Onboarding ends whatever the user answers to the system's notification prompt. */
export async function completeOnboarding(
  context: AppContext,
  { requestsPermission }: { requestsPermission: boolean },
): Promise<void> {
  if (requestsPermission) await context.notifications.requestPermission();
  await updateDeviceState(context, { hasCompletedOnboarding: true });
}
