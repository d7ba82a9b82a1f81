import { router, type Href } from 'expo-router';

/** Goes back, or to `parent` where the screen was opened by a link or a reload and has nothing behind it. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
