import { router } from 'expo-router';

/** A screen that a link opened has no history, and leaves to Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
