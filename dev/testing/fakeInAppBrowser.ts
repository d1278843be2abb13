import type { InAppBrowser } from '@/lib/device/inAppBrowser';

/** Closes at once. Replace `openPage` to act as the buyer. */
export function createFakeInAppBrowser(): InAppBrowser {
  return { openPage: async () => undefined };
}
