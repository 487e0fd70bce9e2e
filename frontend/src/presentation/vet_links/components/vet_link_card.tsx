import * as Clipboard from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { toCalendarDate } from '@/domain/calendar_date'
import { useFormatters } from '@/i18n/use_formatters'
import { useDevice } from '@/platform/device_context'

import { Button } from '../../components/button'
import { QrCodeCard } from '../../components/qr_code_card'
import { useSnackbar } from '../../components/use_snackbar'
import { useAction } from '../../errors/use_action'

interface VetLinkCardProps {
  petName: string
  url: string
  expiresAt: string
}

export function VetLinkCard({ petName, url, expiresAt }: VetLinkCardProps): ReactNode {
  const { t } = useTranslation('vet_links')
  const { shareSheet } = useDevice()
  const showSnackbar = useSnackbar()
  const date = useFormatters().formatDate(toCalendarDate(new Date(expiresAt)), 'dayMonth')
  const sharing = useAction(() =>
    shareSheet.shareText(t('link.message', { name: petName, date, url }))
  )
  const copying = useAction(async () => {
    await Clipboard.setStringAsync(url)
    showSnackbar({ message: t('link.copied') })
  })

  return (
    <QrCodeCard value={url} label={t('link.qrLabel')} caption={t('link.qrCaption')}>
      <Button icon={Share2} label={t('link.share')} onPress={sharing.run} />
      <Button variant="tinted" icon={Copy} label={t('link.copy')} onPress={copying.run} />
    </QrCodeCard>
  )
}
