const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery'

/**
 * ML Kit has no setting for its usage metrics. On Android it uploads them through Google's data
 * transport library, which finds its upload backend in this service and drops events without it.
 */
module.exports = function withoutGoogleMetrics(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults)
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest)
    application.service = [
      ...(application.service ?? []).filter(
        (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE
      ),
      { $: { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' } }
    ]
    return modConfig
  })
}
