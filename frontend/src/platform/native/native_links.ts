import { openBrowserAsync } from 'expo-web-browser'
import { Linking } from 'react-native'

import { colors } from '@/theme/tokens'

import type { ExternalLinks } from '../external_links'

export const nativeLinks: ExternalLinks = {
  openUrl: (url) => Linking.openURL(url),
  async openWebPage(url) {
    await openBrowserAsync(url, { controlsColor: colors.primary, showTitle: true })
  },
  openAppSettings: () => Linking.openSettings()
}
