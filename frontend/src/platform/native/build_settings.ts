import Constants from 'expo-constants'

const DEFAULT_DEVELOPMENT_API_PORT = '8000'

/** Expo inlines the `EXPO_PUBLIC_` variables when it bundles the app. */
export interface BuildSettings {
  apiUrl: string
  appVersion: string
  /** The iOS bundle identifier, which is also the Android package name. */
  applicationId: string
  variant: string
  sentryDsn?: string
  appleServicesId?: string
  googleIosClientId?: string
  googleAndroidClientId?: string
}

function readApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '')

  // Only a development build has `hostUri`: the address at which it reached Metro.
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '')
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL is required in a release build')
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_DEVELOPMENT_API_PORT}`
}

export function readBuildSettings(): BuildSettings {
  const { version, extra } = Constants.expoConfig ?? {}
  if (!version || !extra) throw new Error('The app config has no version or extra')
  return {
    apiUrl: readApiUrl(),
    appVersion: version,
    applicationId: extra.applicationId,
    variant: extra.variant,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    appleServicesId: process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    googleAndroidClientId: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID
  }
}
