import { useTranslation } from 'react-i18next'

import type { Dose } from '@/domain/records'
import { useApi } from '@/sync/hooks/use_runtime'

import { useConfirm } from '../components/use_confirm'
import { useSnackbar } from '../components/use_snackbar'
import { useDoseRequest } from './use_dose_request'

/** Returns a function that reopens a given or skipped dose, unless it has changed since. */
export function useUndoDose(): (dose: Dose) => Promise<void> {
  const { t } = useTranslation('treatments')
  const api = useApi()
  const confirm = useConfirm()
  const requestDoseChange = useDoseRequest()
  const showSnackbar = useSnackbar()

  return async (dose) => {
    // An accidental undo would invite a second dose, so even the snackbar's action asks.
    const isConfirmed = await confirm({
      title: t('undo.title'),
      message: t('undo.message'),
      confirmLabel: t('undo.confirm'),
      isDestructive: true
    })
    if (!isConfirmed) return
    const row = await requestDoseChange(dose, (options) =>
      api.request('post', '/doses/{id}/undo', { ...options, body: { given_at: dose.given_at } })
    )
    if (row) showSnackbar({ message: t('undo.done') })
  }
}
