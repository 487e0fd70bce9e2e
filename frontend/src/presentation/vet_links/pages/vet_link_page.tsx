import Eye from 'lucide-react-native/icons/eye'
import Unlink from 'lucide-react-native/icons/unlink'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useDevice } from '@/platform/device_context'
import { usePet } from '@/sync/hooks/use_household'

import { Banner } from '../../components/banner'
import { EmptyState } from '../../components/empty_state'
import { MenuGroup } from '../../components/menu_group'
import { MenuRow } from '../../components/menu_row'
import { Note } from '../../components/note'
import { Page } from '../../components/page'
import { useConfirm } from '../../components/use_confirm'
import { useSnackbar } from '../../components/use_snackbar'
import { LoadBoundary } from '../../errors/load_boundary'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { VetLinkCard } from '../components/vet_link_card'
import { VetLinkRow } from '../components/vet_link_row'
import { useVetLinkActions, useVetLinks, useVetLinkUrl } from '../use_vet_links'

export function VetLinkPage({ route, navigation }: PageProps<'VetLink'>): ReactNode {
  const { petId, linkId } = route.params
  const { t } = useTranslation(['vet_links', 'common'])
  const device = useDevice()
  const confirm = useConfirm()
  const showSnackbar = useSnackbar()
  const pet = usePet(petId)
  const url = useVetLinkUrl(linkId)
  const { data: links, error, isLoading, refetch } = useVetLinks()
  const { revokeLink } = useVetLinkActions()
  const link = links?.find(({ id }) => id === linkId)

  // With `preview`, the server does not record the link as opened.
  const opening = useAction((pageUrl: string) => device.links.openWebPage(`${pageUrl}?preview=1`))
  const revocation = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('revoke.title'),
      message: t('revoke.message'),
      confirmLabel: t('revoke.confirm'),
      isDestructive: true
    })
    if (!isConfirmed) return
    await revokeLink(linkId)
    if (navigation.isFocused()) navigation.goBack()
    showSnackbar({ message: t('revoke.done') })
  })

  if (!pet) return <MissingRecordPage />
  return (
    <Page title={t('link.title', { name: pet.name })} onRefresh={refetch}>
      <LoadBoundary state={{ isLoading, error: link ? null : error, retry: () => void refetch() }}>
        {link ? (
          <>
            <VetLinkRow link={link} />
            {url ? (
              <VetLinkCard petName={pet.name} url={url} expiresAt={link.expires_at} />
            ) : (
              <Banner title={t('link.otherPhoneTitle')} message={t('link.otherPhoneMessage')} />
            )}
            <MenuGroup>
              {url && (
                <MenuRow icon={Eye} title={t('link.preview')} onPress={() => opening.run(url)} />
              )}
              <MenuRow
                icon={Unlink}
                title={t('revoke.action')}
                isDestructive
                trailing={null}
                onPress={revocation.run}
              />
            </MenuGroup>
            <Note text={t('link.note')} />
          </>
        ) : (
          <EmptyState
            illustration="links"
            title={t('link.endedTitle')}
            message={t('link.endedMessage')}
            action={{ label: t('common:actions.done'), onPress: () => navigation.goBack() }}
          />
        )}
      </LoadBoundary>
    </Page>
  )
}
