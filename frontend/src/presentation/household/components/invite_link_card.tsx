import * as Clipboard from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import Share2 from 'lucide-react-native/icons/share-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDevice } from '@/platform/device_context'
import { useHousehold } from '@/sync/hooks/use_household'

import { Banner } from '../../components/banner'
import { Button } from '../../components/button'
import { QrCodeCard } from '../../components/qr_code_card'
import { useSnackbar } from '../../components/use_snackbar'
import { useAction } from '../../errors/use_action'
import { useInviteUrl, type Invite } from '../use_invites'
import { useMembershipText } from '../use_membership_text'

interface InviteLinkCardProps {
  invite: Invite
}

export function InviteLinkCard({ invite }: InviteLinkCardProps): ReactNode {
  const { t } = useTranslation('household')
  const { shareSheet } = useDevice()
  const { name } = useHousehold().household
  const showSnackbar = useSnackbar()
  const url = useInviteUrl(invite.id)
  const date = useMembershipText().formatDay(invite.expires_at)
  const sharing = useAction((link: string) =>
    shareSheet.shareText(t('invite.message', { name, date, url: link }))
  )
  const copying = useAction(async (link: string) => {
    await Clipboard.setStringAsync(link)
    showSnackbar({ message: t('invite.copied') })
  })

  if (!url) {
    return <Banner title={t('invite.expiry', { date })} message={t('invite.linkUnavailable')} />
  }
  return (
    <QrCodeCard value={url} label={t('invite.qrLabel')} caption={t('invite.expiry', { date })}>
      <Button icon={Share2} label={t('invite.share')} onPress={() => sharing.run(url)} />
      <Button
        variant="tinted"
        icon={Copy}
        label={t('invite.copy')}
        onPress={() => copying.run(url)}
      />
    </QrCodeCard>
  )
}
