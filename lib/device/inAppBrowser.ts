export interface InAppBrowser {
  /** Resolves when the page has sent the contractor back to the app, or has been closed. */
  openPage(url: string): Promise<void>;
}
