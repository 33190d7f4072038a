import { router } from 'expo-router';

/** Goes back, or to the calculator when a link opened the screen without history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
