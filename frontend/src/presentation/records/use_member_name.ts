import { useTranslation } from 'react-i18next'

import { useMembers } from '@/sync/hooks/use_household'

/** Returns a function from a user id to that member's name, or to "former member". */
export function useMemberName(): (userId: string | null) => string {
  const { t } = useTranslation('records')
  const members = useMembers()
  return (userId) =>
    members.find((member) => member.user_id === userId)?.display_name || t('formerMember')
}
