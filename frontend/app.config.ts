import path from 'node:path'

import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const VARIANTS = {
  development: { name: 'AlPelo Dev', applicationId: 'co.alpelo.app.development' },
  preview: { name: 'AlPelo Preview', applicationId: 'co.alpelo.app.preview' },
  production: { name: 'AlPelo', applicationId: 'co.alpelo.app' }
}

type Variant = keyof typeof VARIANTS

// Expo evaluates this file without the bundler, so it cannot import src/theme/tokens.ts.
const PRIMARY_COLOR = '#2E759E'
const PAGE_COLOR = '#FFF9F1'

const PERMISSION_TEXTS = {
  es: {
    NSCameraUsageDescription:
      'AlPelo usa la cámara para tomarle la foto a tu mascota y escanear etiquetas de vacunas, documentos e invitaciones.',
    NSPhotoLibraryUsageDescription:
      'AlPelo usa las fotos que elijas para el perfil de tu mascota y sus documentos.'
  },
  en: {
    NSCameraUsageDescription:
      "AlPelo uses the camera to take your pet's photo and to scan vaccine stickers, documents and invitations.",
    NSPhotoLibraryUsageDescription:
      "AlPelo uses the photos you choose for your pet's profile and documents."
  }
}

/** Permissions that the template or a library declares and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE'
]

function readVariant(): Variant {
  const variant = process.env.APP_VARIANT ?? 'development'
  if (!(variant in VARIANTS)) {
    throw new Error(`APP_VARIANT must be one of ${Object.keys(VARIANTS).join(', ')}: "${variant}"`)
  }
  return variant as Variant
}

/** Returns the host that serves invite links and the app-link files, if it uses HTTPS. */
function readAppLinkHost(variant: Variant): string | null {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? ''
  if (apiUrl.startsWith('https://')) return new URL(apiUrl).hostname
  if (variant === 'development') return null
  throw new Error(`The ${variant} variant requires an https:// EXPO_PUBLIC_API_URL: "${apiUrl}"`)
}

function createPlugins(variant: Variant): ExpoConfig['plugins'] {
  const notifeeDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'))
  const cameraOptions = {
    cameraPermission: PERMISSION_TEXTS.es.NSCameraUsageDescription,
    microphonePermission: false
  }
  const plugins: ExpoConfig['plugins'] = [
    'expo-apple-authentication',
    'expo-background-task',
    'expo-web-browser',
    ['expo-dev-client', { addGeneratedScheme: variant === 'development' }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    ['expo-camera', { ...cameraOptions, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      { ...cameraOptions, photosPermission: PERMISSION_TEXTS.es.NSPhotoLibraryUsageDescription }
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: PRIMARY_COLOR }
    ],
    [
      'expo-build-properties',
      {
        android: {
          extraMavenRepos: [path.join(notifeeDirectory, 'android/libs')],
          packagingOptions: { pickFirst: ['**/libc++_shared.so'] }
        }
      }
    ],
    ['./plugins/with_async_storage_size', { megabytes: 512 }],
    ['./plugins/with_notification_icon', { icon: './assets/notification_icon.png' }],
    './plugins/without_google_metrics'
  ]
  // This plugin adds a source map upload to release builds, which fails without an account.
  const organization = process.env.SENTRY_ORG
  const project = process.env.SENTRY_PROJECT
  if (organization) plugins.push(['@sentry/react-native/expo', { organization, project }])
  return plugins
}

export default function createConfig(): ExpoConfig {
  const variant = readVariant()
  const { name, applicationId } = VARIANTS[variant]
  const appLinkHost = readAppLinkHost(variant)

  return {
    name,
    slug: 'alpelo',
    version,
    // Google's sign-in redirects to the application id as a scheme.
    scheme: ['alpelo', applicationId],
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: './assets/icon.png',
    primaryColor: PRIMARY_COLOR,
    backgroundColor: PAGE_COLOR,
    locales: { es: { ios: PERMISSION_TEXTS.es }, en: { ios: PERMISSION_TEXTS.en } },
    ios: {
      bundleIdentifier: applicationId,
      usesAppleSignIn: true,
      associatedDomains: appLinkHost ? [`applinks:${appLinkHost}`] : undefined,
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'es' }
    },
    android: {
      package: applicationId,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive_icon.png',
        monochromeImage: './assets/monochrome_icon.png',
        backgroundColor: PRIMARY_COLOR
      },
      permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: appLinkHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host: appLinkHost, pathPrefix: '/invite/' }]
            }
          ]
        : undefined
    },
    plugins: createPlugins(variant),
    extra: { variant, applicationId, eas: { projectId: process.env.EAS_PROJECT_ID } }
  }
}
