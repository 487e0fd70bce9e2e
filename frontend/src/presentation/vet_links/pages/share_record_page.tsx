import Link from 'lucide-react-native/icons/link'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { useHousehold, usePet } from '@/sync/hooks/use_household'
import { usePlan } from '@/sync/hooks/use_plan'
import { useIsOffline } from '@/sync/hooks/use_runtime'

import { Banner } from '../../components/banner'
import { Button } from '../../components/button'
import { Note } from '../../components/note'
import { Page } from '../../components/page'
import { SectionHeader } from '../../components/section_header'
import { useAction } from '../../errors/use_action'
import type { PageProps } from '../../navigation/screen_definition'
import { useUpgradePrompt } from '../../plans/use_upgrade_prompt'
import { PetHeading } from '../../records/components/pet_heading'
import { MissingRecordPage } from '../../records/pages/missing_record_page'
import { useMemberName } from '../../records/use_member_name'
import { RecordPdfSection } from '../../reports/components/record_pdf_section'
import { VetLinkList } from '../components/vet_link_list'
import { useVetLinks } from '../use_vet_links'

export function ShareRecordPage({ route, navigation }: PageProps<'ShareRecord'>): ReactNode {
  const { petId } = route.params
  const { t } = useTranslation('vet_links')
  const { household, isOwner } = useHousehold()
  const ownerName = useMemberName()(household.owner_id)
  const isOffline = useIsOffline()
  const pet = usePet(petId)
  const plan = usePlan()
  const { checkLimit } = useUpgradePrompt()
  const { data: householdLinks, error, refetch } = useVetLinks()
  const links = householdLinks?.filter((link) => link.pet_id === petId)
  const countedLinks = plan.is_vet_link_limit_per_pet ? links : householdLinks

  const openForm = useAction(async () => {
    // At a limit for the whole household, the form offers to replace the current link instead.
    const canCreate =
      !plan.is_vet_link_limit_per_pet || (await checkLimit('vet_links', (links?.length ?? 0) + 1))
    if (canCreate) navigation.navigate('VetLinkForm', { petId })
  })

  if (!pet) return <MissingRecordPage />
  return (
    <Page
      title={t('title')}
      onRefresh={isOwner ? refetch : undefined}
      footer={
        isOwner ? (
          <Button icon={Link} label={t('create')} isDisabled={isOffline} onPress={openForm.run} />
        ) : undefined
      }
    >
      <PetHeading pet={pet} />
      <SectionHeader
        title={t('list.title')}
        detail={
          countedLinks &&
          t('list.usage', { used: countedLinks.length, limit: plan.limits.vet_links })
        }
      />
      {isOwner ? (
        <VetLinkList pet={pet} links={links} error={error} onRetry={() => void refetch()} />
      ) : (
        <Banner icon={Link} message={t('list.ownersOnly', { name: ownerName })} />
      )}
      <RecordPdfSection pet={pet} />
      <Note text={t('note')} />
    </Page>
  )
}
