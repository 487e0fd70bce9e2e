import { useTranslation } from 'react-i18next'

import { useDevice } from '@/platform/device_context'

import { useConfirm } from '../components/use_confirm'
import { useSnackbar } from '../components/use_snackbar'

const PORTRAIT_JPEG_OPTIONS = { maximumSide: 1024, quality: 0.8 }

export type PortraitSource = 'camera' | 'gallery'

/** Returns a function that resolves to a resized JPEG's URI, or to null when there is no photo. */
export function usePickPortrait(): (source: PortraitSource) => Promise<string | null> {
  const { t } = useTranslation(['pets', 'common'])
  const { mediaPicker, imageEditor, links } = useDevice()
  const confirm = useConfirm()
  const showSnackbar = useSnackbar()

  async function offerSettings(source: PortraitSource): Promise<void> {
    const isConfirmed = await confirm({
      title: t('photo.deniedTitle'),
      message: t(`photo.denied.${source}`),
      confirmLabel: t('common:actions.openSettings'),
      cancelLabel: t('common:actions.notNow')
    })
    if (isConfirmed) await links.openAppSettings()
  }

  return async (source) => {
    const result = await mediaPicker.pickPortrait(source)
    if (result.status === 'permission_denied') await offerSettings(source)
    if (result.status !== 'picked') return null
    try {
      return (await imageEditor.createJpeg(result.value.uri, PORTRAIT_JPEG_OPTIONS)).uri
    } catch {
      showSnackbar({ message: t('photo.unreadable') })
      return null
    }
  }
}
