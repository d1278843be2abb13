export type InAppBrowser = object;
