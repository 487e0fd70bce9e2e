import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { isNetworkError } from '@/api/api_error'
import type { Pet } from '@/domain/records'

import { Banner } from '../../components/banner'
import { Card } from '../../components/card'
import { PageIntro } from '../../components/page_intro'
import { SkeletonList } from '../../components/skeleton_list'
import { describeError } from '../../errors/describe_error'
import { useAppNavigation } from '../../navigation/use_app_navigation'
import type { VetLink } from '../use_vet_links'
import { VetLinkRow } from './vet_link_row'

interface VetLinkListProps {
  pet: Pet
  /** Undefined while loading. */
  links: VetLink[] | undefined
  error: Error | null
  onRetry: () => void
}

export function VetLinkList({ pet, links, error, onRetry }: VetLinkListProps): ReactNode {
  const { t } = useTranslation(['vet_links', 'common'])
  const navigation = useAppNavigation()

  if (error) {
    const isOffline = isNetworkError(error)
    return (
      <Banner
        tone="warning"
        icon={isOffline ? WifiOff : undefined}
        title={t('list.loadFailed')}
        message={isOffline ? t('list.offline') : describeError(error)}
        action={{ label: t('common:actions.retry'), onPress: onRetry }}
      />
    )
  }
  if (!links) return <SkeletonList rowCount={2} />
  if (links.length === 0) {
    return (
      <Card>
        <PageIntro
          illustration="links"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage', { name: pet.name })}
        />
      </Card>
    )
  }
  return links.map((link) => (
    <VetLinkRow
      key={link.id}
      link={link}
      onPress={() => navigation.navigate('VetLink', { petId: pet.id, linkId: link.id })}
    />
  ))
}
