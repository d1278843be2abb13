import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { InAppBrowser } from '../inAppBrowser';

export const expoInAppBrowser: InAppBrowser = {
  async openPage(url) {
    // The server's return page redirects to scopewright://plans, which closes the browser. An
    // ephemeral session spares the iOS prompt about signing in.
    await openAuthSessionAsync(url, createURL('plans'), { preferEphemeralSession: true });
  },
};
