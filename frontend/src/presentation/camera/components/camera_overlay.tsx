import Images from 'lucide-react-native/icons/images'
import Zap from 'lucide-react-native/icons/zap'
import ZapOff from 'lucide-react-native/icons/zap-off'
import { useRef, useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'

import type { CameraHandle } from '@/platform/camera'
import { useDevice } from '@/platform/device_context'
import { colors, radius, spacing } from '@/theme/tokens'

import { playHaptic } from '../../components/haptics'
import { Touchable } from '../../components/touchable'
import { useAction } from '../../errors/use_action'
import { useCameraPermission } from '../use_camera_permission'
import { CameraUnavailable } from './camera_unavailable'
import { FramingGuide, type FramingGuideProps } from './framing_guide'
import { MediaOverlay } from './media_overlay'
import { ToolButton } from './tool_button'

interface CameraOverlayProps extends FramingGuideProps {
  title: string
  /** The shutter stays disabled until this resolves. */
  onCapture: (photoUri: string) => Promise<void>
  onPickImages?: () => void
  onClose: () => void
  /** Shown beside the shutter. */
  trailing?: ReactNode
}

export function CameraOverlay({
  title,
  onCapture,
  onPickImages,
  onClose,
  trailing,
  ...guideProps
}: CameraOverlayProps): ReactNode {
  const { t } = useTranslation('camera')
  const { CameraView } = useDevice()
  const { permission, requestPermission } = useCameraPermission()
  const cameraRef = useRef<CameraHandle>(null)
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting')
  const [isTorchOn, setIsTorchOn] = useState(false)

  const capture = useAction(async () => {
    playHaptic('selection')
    const photo = await cameraRef.current?.takePhoto()
    if (photo) await onCapture(photo.uri)
  })

  const failureCause = status === 'failed' ? status : permission !== 'granted' && permission
  if (failureCause) {
    return (
      <MediaOverlay title={title} onClose={onClose}>
        <CameraUnavailable
          cause={failureCause}
          onRetry={failureCause === 'failed' ? () => setStatus('starting') : requestPermission}
          onPickImages={onPickImages}
        />
      </MediaOverlay>
    )
  }

  const torchAction = {
    icon: isTorchOn ? Zap : ZapOff,
    label: t(isTorchOn ? 'torchOff' : 'torchOn'),
    onPress: () => setIsTorchOn(!isTorchOn)
  }
  return (
    <MediaOverlay title={title} action={torchAction} onClose={onClose}>
      <View style={styles.preview}>
        {permission === 'granted' && (
          <CameraView
            ref={cameraRef}
            isTorchOn={isTorchOn}
            onReady={() => setStatus('ready')}
            onError={() => setStatus('failed')}
          />
        )}
        <FramingGuide {...guideProps} />
      </View>
      <View style={styles.toolbar}>
        <View style={styles.side}>
          {onPickImages && <ToolButton icon={Images} label={t('gallery')} onPress={onPickImages} />}
        </View>
        <Touchable
          aria-label={t('takePhoto')}
          aria-busy={capture.isRunning}
          disabled={status !== 'ready' || capture.isRunning}
          onPress={() => capture.run()}
          style={styles.shutterRing}
        >
          <View style={styles.shutter}>
            {capture.isRunning && <ActivityIndicator aria-hidden color={colors.primary} />}
          </View>
        </Touchable>
        <View style={styles.side}>{trailing}</View>
      </View>
    </MediaOverlay>
  )
}

const styles = StyleSheet.create({
  preview: { flex: 1, backgroundColor: colors.black },
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
  side: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: colors.onPrimary
  },
  shutter: {
    width: 60,
    height: 60,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary
  }
})
