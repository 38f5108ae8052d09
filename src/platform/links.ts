export interface Links {
  /** Hands a `tel:`, `sms:` or `mailto:` URL to another app. Rejects if no app handles it. */
  openUrl(url: string): Promise<void>;
}
