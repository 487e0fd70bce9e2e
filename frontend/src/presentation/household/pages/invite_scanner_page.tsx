import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { findInviteToken } from '@/domain/invite_link'
import { useDevice } from '@/platform/device_context'
import { colors, radius } from '@/theme/tokens'

import { useCameraPermission } from '../../camera/use_camera_permission'
import { Banner } from '../../components/banner'
import { EmptyState } from '../../components/empty_state'
import { playHaptic } from '../../components/haptics'
import { Page } from '../../components/page'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'

export function InviteScannerPage({ navigation }: PageProps<'InviteScanner'>): ReactNode {
  const { t } = useTranslation(['household', 'camera', 'common'])
  const { QrScannerView, links } = useDevice()
  const { permission, requestPermission } = useCameraPermission()
  const settings = useAction(() => links.openAppSettings())
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false)

  function openInvite(text: string): void {
    const token = findInviteToken(text)
    playHaptic(token ? 'success' : 'warning')
    if (token) navigation.replace('AcceptInvite', { token })
    else setHasScannedOtherCode(true)
  }

  if (permission === 'denied' || permission === 'undetermined') {
    return (
      <Page title={t('scanner.title')}>
        <EmptyState
          illustration="locked"
          title={t('scanner.deniedTitle')}
          message={t('scanner.deniedMessage')}
          action={
            permission === 'denied'
              ? { label: t('common:actions.openSettings'), onPress: settings.run }
              : { label: t('camera:allow'), onPress: requestPermission }
          }
        />
      </Page>
    )
  }
  return (
    <Page
      title={t('scanner.title')}
      body="fixed"
      footer={
        <Banner
          tone={hasScannedOtherCode ? 'danger' : 'info'}
          message={t(hasScannedOtherCode ? 'scanner.notAnInvite' : 'scanner.hint')}
        />
      }
    >
      <View style={styles.camera}>
        {permission === 'granted' && <QrScannerView onScan={openInvite} />}
        <View style={styles.overlay}>
          <View style={styles.guide} />
        </View>
      </View>
    </Page>
  )
}

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: colors.inverseSurface },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none'
  },
  guide: {
    width: 240,
    height: 240,
    borderWidth: 3,
    borderColor: colors.onPrimary,
    borderRadius: radius.sheet
  }
})
