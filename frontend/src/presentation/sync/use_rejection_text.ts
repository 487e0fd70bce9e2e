import { useTranslation } from 'react-i18next'

import { useHouseholds } from '@/sync/hooks/use_household'
import { useRecords } from '@/sync/hooks/use_records'
import type { OutboxEdit } from '@/sync/outbox/outbox_edit'

/**
 * Returns the server's reason for refusing `edit`, or null if it has not. When an upgrade would
 * lift the refusal, a member who cannot buy one is told whom to ask.
 */
export function useRejectionText(edit: OutboxEdit | undefined): string | null {
  const { t } = useTranslation('plans')
  const access = useHouseholds().find(({ household }) => household.id === edit?.householdId)
  const members = useRecords('memberships', { householdId: edit?.householdId }).rows
  if (!edit?.rejection) return null

  const { message, fields, details } = edit.rejection
  const sentences = new Set([message, ...Object.values(fields ?? {})])
  const owner = members.find((member) => member.user_id === access?.household.owner_id)
  if (details?.required_plan && owner && !access?.isOwner) {
    sentences.add(t('upgrade.askOwner', { name: owner.display_name }))
  }
  return [...sentences].join(' ')
}
