import type { InAppBrowser } from '@/lib/device/inAppBrowser';

const POLL_INTERVAL_MS = 200;

/** Opens a pop-up window, and resolves when it is closed. */
export const browserInAppBrowser: InAppBrowser = {
  async openPage(url) {
    const popup = window.open(url, '_blank', 'width=390,height=700');
    while (popup && !popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  },
};
