import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { RecordRow } from '../../components/record_row'
import { SCOPE_ICONS } from '../../reports/scope_icons'
import { useVetLinkText } from '../use_vet_link_text'
import type { VetLink } from '../use_vet_links'

interface VetLinkRowProps {
  link: VetLink
  onPress?: () => void
}

export function VetLinkRow({ link, onPress }: VetLinkRowProps): ReactNode {
  const { t } = useTranslation('reports')
  const { describeExpiry, describeLastOpening } = useVetLinkText()
  return (
    <RecordRow
      {...SCOPE_ICONS[link.scope]}
      title={t(`scopes.${link.scope}.name`)}
      lines={[link.recipient_name, describeExpiry(link)]}
      status={{
        text: describeLastOpening(link),
        tone: link.last_opened_at ? 'success' : 'neutral'
      }}
      onPress={onPress}
    />
  )
}
