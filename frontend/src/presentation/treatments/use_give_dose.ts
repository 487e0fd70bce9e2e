import { useTranslation } from 'react-i18next'

import type { ApiError } from '@/api/api_error'
import { isEarly } from '@/domain/dose_status'
import type { Dose, Schemas } from '@/domain/records'
import { useAccountPreference } from '@/sync/hooks/use_preference'
import { useApi } from '@/sync/hooks/use_runtime'
import type { Preference } from '@/sync/storage/preference_store'

import { playHaptic } from '../components/haptics'
import { useConfirm } from '../components/use_confirm'
import { useSnackbar } from '../components/use_snackbar'
import { useAction } from '../errors/use_action'
import { useDoseRequest } from './use_dose_request'
import { useDoseText } from './use_dose_text'
import { useUndoDose } from './use_undo_dose'

const HAS_SEEN_GIVE_GUIDE: Preference<boolean> = {
  name: 'has_seen_give_guide',
  defaultValue: false
}

/** Resolves to whether the dose was recorded. `givenAt` is the actual time of a late entry. */
type GiveDose = (dose: Dose, givenAt?: Date) => Promise<boolean>

export function useGiveDose(): GiveDose {
  const { t } = useTranslation(['treatments', 'common'])
  const api = useApi()
  const confirm = useConfirm()
  const showSnackbar = useSnackbar()
  const requestDoseChange = useDoseRequest()
  const undo = useAction(useUndoDose())
  const { describeMoment } = useDoseText()
  const [hasSeenGuide, setHasSeenGuide] = useAccountPreference(HAS_SEEN_GIVE_GUIDE)

  async function confirmGuide(): Promise<boolean> {
    const isConfirmed = await confirm({
      illustration: 'treatments',
      title: t('guide.title'),
      message: t('guide.message'),
      confirmLabel: t('guide.confirm')
    })
    if (isConfirmed) await setHasSeenGuide(true)
    return isConfirmed
  }

  function confirmWarning(title: string, message: string): Promise<boolean> {
    playHaptic('warning')
    return confirm({ title, message, confirmLabel: t('give.anyway'), isDestructive: true })
  }

  /** Adds the user's confirmation to `body`, which is sent again only if they give it. */
  function confirmRefusal(
    error: ApiError,
    body: Schemas['GiveDoseRequest']
  ): Promise<boolean> | undefined {
    const { given_by_name, given_at = '', skipped_by_name, skip_reason } = error.body?.details ?? {}
    if (error.body?.code === 'dose_skipped') {
      body.is_skip_confirmed = true
      const values = { name: skipped_by_name, reason: skip_reason }
      return confirmWarning(t('skipped.title'), t('skipped.message', values))
    }
    if (error.body?.code === 'dose_interval_too_short') {
      body.confirmed_given_at = given_at
      const values = { name: given_by_name, moment: describeMoment(given_at) }
      return confirmWarning(t('tooClose.title'), t('tooClose.message', values))
    }
    return undefined
  }

  return async (dose, givenAt) => {
    if (!hasSeenGuide && !givenAt && !(await confirmGuide())) return false
    if (isEarly(dose, givenAt ?? new Date())) {
      const moment = describeMoment(dose.due_at)
      if (!(await confirmWarning(t('early.title'), t('early.message', { moment })))) return false
    }
    const body: Schemas['GiveDoseRequest'] = { given_at: givenAt?.toISOString() }
    const row = await requestDoseChange(
      dose,
      (options) => api.request('post', '/doses/{id}/give', { ...options, body }),
      (error) => confirmRefusal(error, body)
    )
    if (!row) return false
    playHaptic('success')
    showSnackbar({
      message: t('give.done', { medicine: row.given_medicine, dose: row.given_dose }),
      action: { label: t('common:actions.undo'), onPress: () => undo.run(row) }
    })
    return true
  }
}
