import { useFormikContext } from 'formik'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import ScanText from 'lucide-react-native/icons/scan-text'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { useFormatters } from '@/i18n/use_formatters'
import { useDevice } from '@/platform/device_context'
import { useFileUri } from '@/sync/hooks/use_file'
import { colors, spacing } from '@/theme/tokens'

import { CameraOverlay } from '../../camera/components/camera_overlay'
import { ActionCard } from '../../components/action_card'
import { AppText } from '../../components/app_text'
import { Banner } from '../../components/banner'
import { Card } from '../../components/card'
import { IconButton } from '../../components/icon_button'
import { useAction } from '../../errors/use_action'
import type { VaccineFormContext, VaccineFormValues } from '../../vaccines/vaccine_form_model'
import { useStickerScan } from '../use_sticker_scan'
import { StickerPhoto } from './sticker_photo'

interface StickerScanCardProps {
  context: VaccineFormContext
}

/** The vaccine form's sticker: the button that scans it, then its photo and what was read. */
export function StickerScanCard({ context }: StickerScanCardProps): ReactNode {
  const { t } = useTranslation('sticker')
  const { formatList } = useFormatters()
  const { mediaPicker } = useDevice()
  const { sticker_key: key, newStickerUri } = useFormikContext<VaccineFormValues>().values
  const householdId = context.pet.household_id
  const { data: savedUri } = useFileUri(key ? { householdId, key, extension: 'jpg' } : null)
  const { reading, readSticker, removePhoto } = useStickerScan(context)
  const [isCameraOpen, setIsCameraOpen] = useState(false)
  const openCamera = (): void => setIsCameraOpen(true)

  async function finishScan(imageUri: string): Promise<void> {
    await readSticker(imageUri)
    setIsCameraOpen(false)
  }

  const gallery = useAction(async () => {
    const result = await mediaPicker.pickImages(1)
    const image = result.status === 'picked' && result.value[0]
    if (image) await finishScan(image.uri)
  })

  return (
    <>
      {key || newStickerUri ? (
        <Card style={styles.card}>
          <StickerPhoto uri={newStickerUri ?? savedUri} style={styles.photo} />
          <View style={styles.texts}>
            <AppText variant="bodyMedium">{t('photo')}</AppText>
            <AppText variant="caption">{t('photoHint')}</AppText>
          </View>
          <IconButton icon={RefreshCw} label={t('scanAgain')} onPress={openCamera} />
          <IconButton
            icon={Trash}
            label={t('removePhoto')}
            color={colors.danger}
            onPress={removePhoto}
          />
        </Card>
      ) : (
        <ActionCard
          icon={ScanText}
          title={t('scan')}
          subtitle={t('scanHint')}
          onPress={openCamera}
        />
      )}
      {reading && (
        <Banner
          tone={reading.outcome === 'complete' ? 'success' : 'warning'}
          title={t(`outcomes.${reading.outcome}.title`)}
          message={t(`outcomes.${reading.outcome}.message`, {
            name: context.pet.name,
            fields: formatList(reading.missingFields.map((field) => t(`fields.${field}`)))
          })}
        />
      )}
      {isCameraOpen && (
        <CameraOverlay
          shape="sticker"
          title={t('scan')}
          hint={t(gallery.isRunning ? 'reading' : 'cameraHint')}
          onCapture={finishScan}
          onPickImages={gallery.run}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: spacing.sm },
  photo: { width: 56, height: 56 },
  texts: { flex: 1, paddingLeft: spacing.md }
})
