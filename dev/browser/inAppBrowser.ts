import type { InAppBrowser } from '@/lib/device/inAppBrowser';

export const browserInAppBrowser: InAppBrowser = {};
