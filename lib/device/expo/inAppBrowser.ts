import type { InAppBrowser } from '../inAppBrowser';

export const expoInAppBrowser: InAppBrowser = {};
