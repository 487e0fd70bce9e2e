import * as Sentry from '@sentry/react-native'

import type { CrashReporter } from '../crash_reporter'
import type { BuildSettings } from './build_settings'

/** Breadcrumbs and HttpContext record console output and URLs. */
const EXCLUDED_INTEGRATIONS = ['Breadcrumbs', 'HttpContext', 'ReactNativeErrorHandlers']

function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  delete event.user
  delete event.request
  delete event.breadcrumbs
  delete event.extra
  delete event.contexts?.device?.name
  delete event.contexts?.device?.id
  delete event.contexts?.app?.device_app_hash
  return event
}

/** Starts Sentry for crashes only. Without a DSN the SDK is never started. */
export function startCrashReporter({
  sentryDsn,
  variant
}: Pick<BuildSettings, 'sentryDsn' | 'variant'>): CrashReporter {
  if (!sentryDsn) return { reportCrash: (error) => console.error(error) }

  // `tracesSampleRate` stays unset, because even a rate of 0 installs tracing.
  Sentry.init({
    dsn: sentryDsn,
    environment: variant,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    integrations: (defaults) => [
      ...defaults.filter(({ name }) => !EXCLUDED_INTEGRATIONS.includes(name)),
      Sentry.reactNativeErrorHandlersIntegration({ onunhandledrejection: false })
    ],
    beforeSend: removePersonalData
  })
  return { reportCrash: (error) => void Sentry.captureException(error) }
}
