import type { InAppBrowser } from '@/lib/device/inAppBrowser';

export function createFakeInAppBrowser(): InAppBrowser {
  return {};
}
