export interface ExternalLinks {
  /** Hands a `tel:`, store or `mailto:` URL to the system. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>
  /** Opens a web page in the in-app browser. */
  openWebPage(url: string): Promise<void>
  openAppSettings(): Promise<void>
}
