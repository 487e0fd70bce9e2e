import Images from 'lucide-react-native/icons/images'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'

import { useDevice } from '@/platform/device_context'
import { colors, spacing } from '@/theme/tokens'

import { Button } from '../../components/button'
import { EmptyState } from '../../components/empty_state'
import { useAction } from '../../errors/use_action'

interface CameraUnavailableProps {
  cause: 'denied' | 'undetermined' | 'failed'
  onRetry: () => void
  onPickImages?: () => void
}

export function CameraUnavailable({
  cause,
  onRetry,
  onPickImages
}: CameraUnavailableProps): ReactNode {
  const { t } = useTranslation(['camera', 'common'])
  const { links } = useDevice()
  const settings = useAction(() => links.openAppSettings())
  const textKey = cause === 'failed' ? 'failed' : 'denied'
  const actions = {
    denied: { label: t('common:actions.openSettings'), onPress: settings.run },
    undetermined: { label: t('allow'), onPress: onRetry },
    failed: { label: t('common:actions.retry'), onPress: onRetry }
  }

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        illustration={cause === 'failed' ? 'error' : 'locked'}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        action={actions[cause]}
      />
      {onPickImages && (
        <Button variant="text" icon={Images} label={t('useGallery')} onPress={onPickImages} />
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, padding: spacing.lg }
})
