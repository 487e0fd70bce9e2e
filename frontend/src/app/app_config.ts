export interface AppConfig {
  /** The API's origin, without a trailing slash. */
  apiUrl: string
  appVersion: string
}
